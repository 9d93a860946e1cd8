// The line under a bubble: when it came, and for our own side how far it has got.
import type { Unsent } from '@faodoi/core/chat/types';
import { formatTime } from '@faodoi/core/time/format';
import { bangkokDayNumber } from '@faodoi/core/time/units';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserChat } from '../../../state/chat/hooks';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { useWords } from '../../../state/hooks';
import { useServices } from '../../../state/services';
import { space, type ColorName } from '../../../theme';
import { Dialog } from '../../Dialog';
import { Icon, type Glyph } from '../../Icon';
import { Text } from '../../Text';
import { ActionPill } from '../ActionPill';

function Mark({ glyph, label, ink = 'muted' }: { glyph: Glyph; label: string; ink?: ColorName }): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon glyph={glyph} size="sm" color={ink} />
      <Text variant="fine" color={ink} weight={ink === 'muted' ? 'regular' : 'strong'}>
        {label}
      </Text>
    </View>
  );
}

function Failure({ unsent: { clientId, refusal, resendAt } }: { unsent: Unsent }): ReactNode {
  const { t } = useWords();
  const { toasts } = useServices();
  const { engine } = useUserChat();
  const [confirming, setConfirming] = useState(false);

  async function discard(): Promise<void> {
    setConfirming(false);
    if (!(await engine.discard(clientId))) toasts.show(t('chat.notDiscarded'));
  }

  const outlook = t(resendAt === null ? 'chat.willResend' : 'chat.aboutToResend');
  return (
    <>
      <View role="alert" aria-live="polite" style={styles.line}>
        <Mark glyph={WarningCircleIcon} label={t('chat.failed')} ink="danger" />
        <Text variant="fine" style={styles.reason}>
          {refusal ? t(`errors.${refusal}`) : outlook}
        </Text>
      </View>
      <View style={styles.choices}>
        <ActionPill label={t('chat.discard')} onPress={() => setConfirming(true)} />
        {!refusal && (
          <ActionPill
            glyph={ArrowClockwiseIcon}
            label={t('common.retry')}
            onPress={() => engine.retry(clientId)}
          />
        )}
      </View>
      {confirming && (
        <Dialog
          title={t('chat.discardTitle')}
          body={t('chat.discardBody')}
          confirm={{ kind: 'danger', label: t('chat.discard'), onPress: discard }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export function MessageStatus({
  row: { time, lateSince, ours, read, unsent },
}: {
  row: ThreadRow;
}): ReactNode {
  const { t, language } = useWords();
  if (unsent?.status === 'failed') return <Failure unsent={unsent} />;
  if (unsent) {
    const percent = Math.floor(unsent.progress * 100);
    const uploading = unsent.photo && percent > 0 && percent < 100;
    return (
      <View style={styles.line}>
        <Mark glyph={ClockIcon} label={uploading ? t('chat.uploading', { percent }) : t('chat.sending')} />
      </View>
    );
  }

  const written = (at: number): string =>
    formatTime(at, bangkokDayNumber(at) === bangkokDayNumber(time) ? 'time' : 'dayTime', language);
  return (
    <View style={[styles.line, !ours && styles.left]}>
      {lateSince !== null && (
        <Mark glyph={ClockIcon} label={t('chat.writtenAt', { time: written(lateSince) })} ink="caution" />
      )}
      <Text variant="fine">{formatTime(time, 'time', language)}</Text>
      {ours && read && <Mark glyph={ChecksIcon} label={t('chat.read')} ink="accent" />}
      {ours && !read && <Mark glyph={CheckIcon} label={t('chat.sent')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  left: { justifyContent: 'flex-start' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  reason: { flexShrink: 1, textAlign: 'right' },
  choices: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
