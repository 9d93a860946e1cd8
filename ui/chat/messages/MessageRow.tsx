import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { memo, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles, useScheme } from '../../../theme';
import { chatSize } from '../../../theme/chat';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useCopy } from '../../useCopy';
import { ActionPill } from '../ActionPill';
import { PhotoBubble, photoBubbleSize } from '../photos/PhotoBubble';
import { DayDivider, UnreadDivider } from './Dividers';
import { MessageStatus } from './MessageStatus';
import { PlaceChips } from './PlaceChips';

interface MessageRowProps extends ThreadRow {
  onOpenPhoto: (row: ThreadRow) => void;
}

export const MessageRow = memo(function MessageRow({ onOpenPhoto, ...row }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const copy = useCopy();
  const [offersCopy, setOffersCopy] = useState(false);
  const { ours, text, startsGroup } = row;
  const hasPhoto = row.photoWidth > 0;
  // A dark card is too close to the dark ground to read as a bubble.
  const theirs = useScheme() === 'dark' ? styles.theirsAtNight : styles.theirs;

  return (
    <View style={styles.row}>
      {row.startsDay && <DayDivider time={row.time} />}
      {row.startsUnread && <UnreadDivider />}
      <View testID="message" style={[styles.message, ours && styles.right, startsGroup && styles.apart]}>
        {startsGroup && row.operatorName !== null && (
          <Text variant="fine" weight="strong" numberOfLines={1} style={styles.name}>
            {row.operatorName}
          </Text>
        )}
        <View
          style={[
            styles.bubble,
            ours ? styles.ours : theirs,
            startsGroup && (ours ? styles.tailRight : styles.tailLeft),
            hasPhoto && { width: photoBubbleSize(row).width },
          ]}
        >
          {hasPhoto && <PhotoBubble row={row} onOpen={() => onOpenPhoto(row)} />}
          {text !== null && (
            <>
              <Touchable
                aria-expanded={offersCopy}
                onPress={() => setOffersCopy(!offersCopy)}
                onLongPress={() => setOffersCopy(true)}
                style={styles.words}
              >
                <Text selectable={Platform.OS === 'web'} color={ours ? 'onAccent' : 'heading'}>
                  {text}
                </Text>
              </Touchable>
              <PlaceChips text={text} ours={ours} />
            </>
          )}
          {text === null && !hasPhoto && (
            <Text variant="note" style={styles.words}>
              {t('chat.removed')}
            </Text>
          )}
        </View>
        {(row.showsStatus || offersCopy) && <MessageStatus row={row} />}
        {offersCopy && text !== null && (
          <ActionPill
            glyph={CopyIcon}
            label={t('chat.copy')}
            onPress={() => copy(text).then(() => setOffersCopy(false))}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: space.md },
  message: {
    width: '86%',
    maxWidth: chatSize.bubbleMax,
    alignItems: 'flex-start',
    gap: space.xs,
    marginTop: space.xs,
  },
  right: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  apart: { marginTop: space.md },
  name: { maxWidth: '100%', paddingHorizontal: space.xs },
  bubble: { minWidth: size.target, maxWidth: '100%', borderRadius: corner.bubble, overflow: 'hidden' },
  ours: { backgroundColor: palette.gradientTo },
  theirs: { backgroundColor: palette.card },
  theirsAtNight: { backgroundColor: palette.well },
  tailLeft: { borderTopLeftRadius: corner.mark },
  tailRight: { borderTopRightRadius: corner.mark },
  words: { paddingHorizontal: space.md + space.hair, paddingVertical: space.sm + space.hair, cursor: 'auto' },
}));
