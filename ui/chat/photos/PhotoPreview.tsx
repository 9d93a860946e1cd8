// The last look at photos before they go. Each is a message of its own, and the caption goes with the first.
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles } from '../../../theme';
import { chatSize, photoGround } from '../../../theme/chat';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { MessageBox } from '../composer/MessageBox';
import { TroubleBanner } from '../composer/TroubleBanner';
import { useSend, type Trouble } from '../composer/useSend';
import { Sheet } from '../Sheet';
import type { PickedPhotos } from './usePickedPhotos';

interface PhotoPreviewProps {
  threadId: string;
  recipient: string;
  picked: PickedPhotos;
  trouble: Trouble | null;
  onOutcome: (trouble: Trouble | null) => void;
}

export function PhotoPreview({
  threadId,
  recipient,
  picked,
  trouble,
  onOutcome,
}: PhotoPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const send = useSend();
  const { photos, preparing, remove } = picked;
  const [caption, setCaption] = useState('');
  const [chosenUri, setChosenUri] = useState<string>();
  const [sending, setSending] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const shown = photos.find(({ uri }) => uri === chosenUri) ?? photos[0]!;

  async function sendAll(): Promise<void> {
    setSending(true);
    for (const [index, photo] of photos.entries()) {
      const problem = await send(threadId, { photo, text: index === 0 ? caption : undefined });
      onOutcome(problem);
      if (problem) break;
      setCaption('');
      remove(photo);
    }
    setSending(false);
  }

  return (
    // A photo from the camera is in no gallery, so closing asks first. Not in a Dialog: iOS mishandles
    // two modals that close together.
    <Sheet title={t('chat.photoTo', { name: recipient })} onClose={() => setLeaving(!sending && !leaving)}>
      <View style={styles.stage}>
        <Image
          aria-label={t('chat.photo')}
          source={{ uri: shown.uri }}
          resizeMode="contain"
          style={styles.fill}
        />
        {photos.length > 1 && !sending && (
          <IconButton
            kind="floating"
            glyph={TrashIcon}
            label={t('chat.removePhoto')}
            onPress={() => remove(shown)}
            style={styles.remove}
          />
        )}
      </View>
      {photos.length > 1 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {photos.map(({ uri }, index) => (
            <Touchable
              key={uri}
              role="radio"
              aria-checked={uri === shown.uri}
              aria-label={t('chat.photoNumber', { n: index + 1 })}
              onPress={() => setChosenUri(uri)}
              style={[styles.tile, uri === shown.uri && styles.chosen]}
            >
              <Image source={{ uri }} resizeMethod="resize" style={styles.tilePhoto} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      <TroubleBanner trouble={trouble} onDismiss={() => onOutcome(null)} />
      {leaving ? (
        <Card role="alert" style={styles.question}>
          <Text weight="strong" color="heading">
            {t('chat.leavePhotoTitle')}
          </Text>
          <Button kind="danger" label={t('chat.discard')} onPress={() => photos.forEach(remove)} />
          <Button label={t('chat.keepEditing')} onPress={() => setLeaving(false)} />
        </Card>
      ) : (
        <MessageBox
          optional
          label={t('chat.caption')}
          sendLabel={photos.length > 1 ? t('chat.sendPhotos', { n: photos.length }) : t('chat.sendPhoto')}
          value={caption}
          busy={sending || preparing}
          onChange={setCaption}
          onSend={sendAll}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: {
    flex: 1,
    marginHorizontal: space.md,
    marginBottom: space.xs,
    borderRadius: corner.bubble,
    overflow: 'hidden',
    backgroundColor: photoGround,
  },
  fill: { flex: 1 },
  question: { margin: space.md },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
  strip: { flexGrow: 0 },
  tiles: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs },
  tile: {
    padding: space.hair,
    borderRadius: corner.field + space.xs,
    borderWidth: size.stroke,
    borderColor: palette.ground,
  },
  chosen: { borderColor: palette.accent },
  tilePhoto: { width: chatSize.previewTile, height: chatSize.previewTile, borderRadius: corner.field },
}));
