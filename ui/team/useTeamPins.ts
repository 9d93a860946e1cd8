import { use, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useNow, useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { positionAge } from '../../state/team/ages';
import { DeskContext, useOpenThread } from '../chat/navigation';
import type { MapCanvasProps, TeamPin } from '../map/canvas/types';

const NO_PINS: TeamPin[] = [];
const neverChanges = () => (): void => {};

/** The crews' last positions for the map: always on the operator's desk, and elsewhere once asked for. */
export function useTeamPins(): Pick<MapCanvasProps, 'teamPins' | 'onTeamPinPress'> {
  const { t } = useWords();
  const now = useNow();
  const { mapBeside } = use(DeskContext);
  const engine = useStore(useServices().chat, ({ current, teamOnMap }) =>
    teamOnMap || mapBeside ? current?.engine : undefined,
  );
  const crews = useSyncExternalStore(engine?.subscribe ?? neverChanges, () => engine?.getState().crews);

  const teamPins = useMemo(() => {
    if (!crews) return NO_PINS;
    return Object.values(crews).flatMap(({ threadId: id, fullName: name, lastLocation: at }) =>
      at ? { id, name, lat: at.lat, lon: at.lon, ...positionAge(at, now, t) } : [],
    );
  }, [crews, now, t]);
  return { teamPins, onTeamPinPress: useOpenThread() };
}
