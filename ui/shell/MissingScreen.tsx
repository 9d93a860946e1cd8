import { useRouter } from 'expo-router';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import { EmptyState } from '../EmptyState';
import { ScreenGround } from '../Screen';

export function MissingScreen(): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  return (
    <ScreenGround>
      <EmptyState
        glyph={SignpostIcon}
        title={t('common.missingTitle')}
        detail={t('common.missingBody')}
        action={{ label: t('common.openMap'), onPress: () => router.dismissTo('/') }}
      />
    </ScreenGround>
  );
}
