import { padBbox, type Bbox, type LatLon } from '@faodoi/core/coordinates/geometry';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChatState, useUserChat } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { space } from '../../theme';
import { ActionPill } from '../chat/ActionPill';
import { useRevealMap } from '../chat/navigation';

const MARGIN_M = 5000;

function boxAround(places: LatLon[]): Bbox {
  return places.reduce<Bbox>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** Adds the crews' pins to the map, and fits it to them. */
export function ShowTeamButton(): ReactNode {
  const { t } = useWords();
  const { chat, map, toasts } = useServices();
  const { engine } = useUserChat();
  const listed = useChatState((state) => state.listed);
  const revealMap = useRevealMap();

  function show(): void {
    const places = Object.values(engine.getState().crews).flatMap(({ lastLocation }) => lastLocation ?? []);
    if (places.length === 0) return toasts.show(t('team.noPositions'));
    chat.setState({ teamOnMap: true });
    map.fitBounds(padBbox(boxAround(places), MARGIN_M));
    revealMap();
  }

  return (
    <ActionPill
      glyph={MapTrifoldIcon}
      label={t('chat.showOnMap')}
      disabled={!listed}
      onPress={show}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '50%', marginRight: space.xs } });
