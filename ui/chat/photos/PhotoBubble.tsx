import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Size } from '../../../device/photoSize';
import { usePhoto } from '../../../state/chat/hooks';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { useWords } from '../../../state/hooks';
import { corner, space, themedStyles } from '../../../theme';
import { chatSize } from '../../../theme/chat';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

/** Known from the message alone, so a bubble keeps its size while its photo loads. */
export function photoBubbleSize({ photoWidth, photoHeight }: ThreadRow): Size {
  const { width, leastHeight, mostHeight } = chatSize.photo;
  const height = Math.round((width * photoHeight) / photoWidth);
  return { width, height: Math.min(mostHeight, Math.max(leastHeight, height)) };
}

export function PhotoBubble({ row, onOpen }: { row: ThreadRow; onOpen: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { data: uri, isError, isFetching, refetch } = usePhoto(row, 'thumbnail');
  const failed = isError && !isFetching;
  return (
    <Touchable
      aria-label={t(failed ? 'chat.photoNotLoaded' : 'chat.openPhoto')}
      onPress={failed ? refetch : onOpen}
      style={[styles.frame, { height: photoBubbleSize(row).height }]}
    >
      <Icon glyph={failed ? ArrowClockwiseIcon : ImageIcon} size="lg" color="muted" />
      {failed && (
        <Text variant="fine" color="body" centered>
          {t('chat.photoNotLoaded')}
        </Text>
      )}
      {uri !== undefined && (
        <Image testID="photo" source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {row.unsent?.status === 'sending' && row.unsent.progress > 0 && (
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${row.unsent.progress * 100}%` }]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: palette.accentWash,
  },
  track: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    padding: space.hair,
    borderRadius: corner.pill,
    backgroundColor: palette.scrim,
  },
  progress: {
    minWidth: chatSize.progressBar,
    height: chatSize.progressBar,
    borderRadius: corner.pill,
    backgroundColor: palette.onAccent,
  },
}));
