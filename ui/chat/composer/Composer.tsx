import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChatState, useUserChat } from '../../../state/chat/hooks';
import { useWords } from '../../../state/hooks';
import { corner, size, space, themedStyles } from '../../../theme';
import { EmptyState } from '../../EmptyState';
import { IconButton } from '../../IconButton';
import { PhotoPreview } from '../photos/PhotoPreview';
import { usePickedPhotos } from '../photos/usePickedPhotos';
import { MessageBox } from './MessageBox';
import { QuickReplies } from './QuickReplies';
import { TroubleBanner } from './TroubleBanner';
import { useIsComputer } from './useIsComputer';
import { toTrouble, type Trouble } from './useSend';

export function Composer({ threadId, recipient }: { threadId: string; recipient: string }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { engine } = useUserChat();
  const draft = useChatState(({ drafts }) => drafts[threadId] ?? '');
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const picked = usePickedPhotos(setTrouble);
  const onComputer = useIsComputer();

  return (
    <>
      <TroubleBanner trouble={trouble} onDismiss={() => setTrouble(null)} />
      <QuickReplies threadId={threadId} hidden={draft !== ''} onOutcome={setTrouble} />
      <MessageBox
        label={t('chat.write')}
        sendLabel={t('chat.send')}
        value={draft}
        onChange={(text) => engine.setDraft(threadId, text)}
        onSend={async () => setTrouble(toTrouble(await engine.sendDraft(threadId), t))}
      >
        {!onComputer && draft === '' && (
          <IconButton glyph={CameraIcon} label={t('chat.takePhoto')} onPress={() => picked.pick('camera')} />
        )}
        <IconButton
          glyph={ImageIcon}
          label={t('chat.choosePhoto')}
          busy={picked.preparing}
          onPress={() => picked.pick('gallery')}
        />
      </MessageBox>

      {picked.photos.length > 0 && (
        <PhotoPreview
          threadId={threadId}
          recipient={recipient}
          picked={picked}
          trouble={trouble}
          onOutcome={setTrouble}
        />
      )}
      {picked.dragging && (
        <View style={styles.dropZone}>
          <EmptyState glyph={ImageIcon} title={t('chat.dropPhoto')} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  dropZone: {
    position: 'absolute',
    inset: space.md,
    borderRadius: corner.card,
    borderWidth: size.stroke,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.glass,
    pointerEvents: 'none',
  },
}));
