// Confirms a logout or a deletion, and says first if it would cost unsent messages.
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Banner } from '../Banner';
import { Dialog } from '../Dialog';
import { FailureBanner } from '../FailureBanner';

export interface Leaving {
  title: string;
  body: string;
  confirmLabel: string;
  doneText: string;
  leave: () => Promise<void>;
}

interface LeaveDialogProps extends Leaving {
  userId: string;
  onCancel: () => void;
}

export function LeaveDialog({
  userId,
  confirmLabel,
  doneText,
  leave,
  onCancel,
  ...words
}: LeaveDialogProps): ReactNode {
  const { t } = useWords();
  const { session, toasts } = useServices();
  const unsent = useQuery({
    queryKey: ['user', 'unsent', userId],
    queryFn: () => session.countUnsent(userId),
    gcTime: 0,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: leave,
    onSuccess: () => toasts.show(doneText),
  });

  return (
    <Dialog
      {...words}
      confirm={{
        kind: 'danger',
        label: confirmLabel,
        disabled: unsent.isPending,
        busy: isPending,
        onPress: mutate,
      }}
      // A request that has left cannot be called back, and closing would suggest that it was.
      onCancel={() => !isPending && onCancel()}
    >
      {!!unsent.data && (
        <Banner
          tone="caution"
          text={t('account.unsent', { count: unsent.data })}
          detail={t('account.unsentAtLogOut')}
        />
      )}
      <FailureBanner error={error} onRetry={mutate} />
    </Dialog>
  );
}
