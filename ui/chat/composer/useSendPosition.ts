import { formatCoordinates } from '@faodoi/core/coordinates/format';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatTime } from '@faodoi/core/time/format';
import { useWords } from '../../../state/hooks';
import { useServices } from '../../../state/services';
import { useSend, type Trouble } from './useSend';

/** Sends one fix as a message, which waits out a dead link like any other, and moves the crew's pin if it can. */
export function useSendPosition(): (threadId: string) => Promise<Trouble | null> {
  const { t, language } = useWords();
  const { position, clock, session } = useServices();
  const send = useSend();

  return async (threadId) => {
    const { token } = session.getState();
    const result = await position.locate();
    if (session.getState().token !== token) return null;
    if (result.outcome === 'denied') return { text: t('chat.positionDenied'), inSettings: true };
    if (result.outcome !== 'found') return { text: t('chat.positionUnavailable') };

    const { fix } = result;
    const takenAt = clock.now() - (Date.now() - fix.capturedAt);
    const title = t('chat.myPosition', { time: formatTime(takenAt, 'time', language) });
    const accuracy = fix.accuracyM
      ? ` (${t('chat.accuracy', { metres: formatCount(Math.ceil(fix.accuracyM)) })})`
      : '';
    void session.location.share(fix);
    return send(threadId, { text: `${title}${accuracy}\n${formatCoordinates(fix, t)}` });
  };
}
