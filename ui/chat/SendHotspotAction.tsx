// The hotspot sheet's way into the chat. The thread opens afterwards, where the message shows whether it got through.
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { useRouter } from 'expo-router';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactNode } from 'react';
import { useOwnThreadId } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CrewPicker } from '../team/CrewPicker';
import { useSend, type Trouble } from './composer/useSend';
import { SignedInChat } from './SignedInChat';

interface HotspotMessage {
  text: string;
  place: LatLon;
}

function SendToControl({ text }: HotspotMessage): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const send = useSend();
  const threadId = useOwnThreadId();
  const [sending, setSending] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);

  async function sendAndOpen(): Promise<void> {
    setSending(true);
    const problem = threadId ? await send(threadId, { text }) : { text: t('errors.offline') };
    setSending(false);
    setTrouble(problem);
    if (!problem) router.navigate('/chat');
  }

  return (
    <>
      {trouble && <Banner tone="danger" text={trouble.text} />}
      <Button
        kind="main"
        glyph={PaperPlaneRightIcon}
        label={t('chat.sendToControl')}
        busy={sending}
        onPress={sendAndOpen}
      />
    </>
  );
}

function SendToCrew(message: HotspotMessage): ReactNode {
  const { t } = useWords();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        kind="main"
        glyph={PaperPlaneRightIcon}
        label={t('chat.sendToCrew')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <CrewPicker {...message} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function SendHotspotAction(message: HotspotMessage): ReactNode {
  return <SignedInChat member={<SendToControl {...message} />} control={<SendToCrew {...message} />} />;
}
