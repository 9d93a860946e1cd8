import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { use, type ReactNode } from 'react';
import { useWords } from '../../state/hooks';
import { DeskContext } from '../chat/navigation';
import { EmptyState } from '../EmptyState';
import { TeamList } from './TeamList';

/** With no thread open: the list, unless it already has a column of its own. */
export function TeamScreen(): ReactNode {
  const { t } = useWords();
  if (!use(DeskContext).listBeside) return <TeamList />;
  return (
    <EmptyState glyph={ChatCircleTextIcon} title={t('team.chooseTitle')} detail={t('team.chooseDetail')} />
  );
}
