import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChatState, useConnection, useUserChat } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { Banner } from '../Banner';
import { NoticeOffer } from '../chat/NoticeOffer';

/** The most pressing thing to say above the team list. */
export function TeamBanner(): ReactNode {
  const { t } = useWords();
  const { engine } = useUserChat();
  const offline = useConnection() === 'offline';
  const outdated = useChatState(({ listed, listFailure }) => listed && (offline || listFailure !== null));
  // Their thread has left the list, so there is no bubble to say so.
  const stranded = useChatState(
    useShallow(({ outbox, crews }) => outbox.filter(({ threadId, refusal }) => refusal && !crews[threadId])),
  );

  if (outdated) {
    const retry = { label: t('common.retry'), onPress: engine.wake };
    return (
      <Banner
        tone="caution"
        text={t('team.notLive')}
        detail={offline ? t('chat.offline') : undefined}
        action={retry}
      />
    );
  }
  if (stranded.length === 0) return <NoticeOffer />;
  const discardAll = (): void => stranded.forEach(({ clientId }) => void engine.discard(clientId));
  return (
    <Banner
      tone="danger"
      text={t('team.stranded', { n: stranded.length })}
      action={{ label: t('chat.discard'), onPress: discardAll }}
    />
  );
}
