import { use, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { DeskContext } from '../chat/navigation';
import { RemovableChip } from '../map/controls/Chip';

/** Says that the crews are on the map, and takes them off it. */
export function TeamLayerChip(): ReactNode {
  const { t } = useWords();
  const { chat } = useServices();
  const shown = useStore(chat, ({ teamOnMap }) => teamOnMap);
  if (use(DeskContext).mapBeside || !shown) return null;
  return <RemovableChip text={t('team.crews')} onRemove={() => chat.setState({ teamOnMap: false })} />;
}
