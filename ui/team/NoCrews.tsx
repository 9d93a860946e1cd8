import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { useChatState } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { NotLoaded } from '../chat/NotLoaded';
import { EmptyState } from '../EmptyState';

/** Says why a list of crews has no rows. */
export function NoCrews({ listed, query }: { listed: boolean; query: string }): ReactNode {
  const { t } = useWords();
  const failure = useChatState(({ listFailure }) => listFailure);
  if (!listed) return <NotLoaded title={t('team.notLoaded')} failure={failure} />;
  if (query.trim()) {
    return (
      <EmptyState
        glyph={MagnifyingGlassIcon}
        title={t('team.noMatchTitle')}
        detail={t('team.noMatchDetail')}
      />
    );
  }
  return <EmptyState glyph={UsersThreeIcon} title={t('team.emptyTitle')} detail={t('team.emptyDetail')} />;
}
