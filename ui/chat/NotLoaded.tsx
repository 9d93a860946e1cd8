import type { FailureCode } from '@faodoi/core/api/ApiError';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useConnection, useUserChat } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { EmptyState, Loading } from '../EmptyState';

/** Stands in for a list that has not arrived, so that it never passes for an empty one. */
export function NotLoaded({ title, failure }: { title: string; failure?: FailureCode | null }): ReactNode {
  const { t } = useWords();
  const { engine } = useUserChat();
  const offline = useConnection() === 'offline';
  const code = failure ?? (offline ? 'offline' : null);
  if (!code) return <Loading />;
  return (
    <EmptyState
      glyph={code === 'offline' ? WifiSlashIcon : WarningIcon}
      title={title}
      detail={t(`errors.${code}`)}
      action={{ label: t('common.retry'), onPress: engine.wake }}
    />
  );
}
