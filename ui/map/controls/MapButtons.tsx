import { bboxContains, NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { useRouter } from 'expo-router';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { feelChoice } from '../../../device/haptics';
import { useProfile } from '../../../state/account/useProfile';
import { useWords } from '../../../state/hooks';
import { useServices } from '../../../state/services';
import { space } from '../../../theme';
import { ChatButton } from '../../chat/ChatButton';
import { IconButton } from '../../IconButton';
import { useLocate } from '../useLocate';

const MOST_NEEDED_FIRST = ['chat', 'locate', 'baseMap', 'filter', 'info'];

interface MapButtonsProps {
  /** How many buttons fit one above the other. The rest make further columns. */
  slots: number;
  /** Leaves the least needed out instead. */
  oneColumn: boolean;
  withChat: boolean;
}

export function MapButtons({ slots, oneColumn, withChat }: MapButtonsProps): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const signedIn = Boolean(useProfile());
  const all = [
    <IconButton
      key="filter"
      kind="floating"
      glyph={SlidersHorizontalIcon}
      label={t('map.filter')}
      onPress={() => router.navigate('/filter')}
    />,
    <BaseMapButton key="baseMap" />,
    <LocateButton key="locate" />,
    <IconButton
      key="info"
      kind="floating"
      glyph={InfoIcon}
      label={t('map.info')}
      onPress={() => router.navigate('/about')}
    />,
    ...(withChat && signedIn ? [<ChatButton key="chat" />] : []),
  ];
  const fitting = MOST_NEEDED_FIRST.filter((name) => all.some(({ key }) => key === name)).slice(0, slots);
  const buttons = oneColumn ? all.filter(({ key }) => fitting.includes(key!)) : all;
  return (
    <View style={styles.columns}>
      {Array.from({ length: Math.ceil(buttons.length / slots) }, (_, column) => (
        <View key={column} style={styles.column}>
          {buttons.slice(column * slots, (column + 1) * slots)}
        </View>
      ))}
    </View>
  );
}

function BaseMapButton(): ReactNode {
  const { t } = useWords();
  const { filter } = useServices().map;
  const other = useStore(filter, ({ baseMap }) => (baseMap === 'street' ? 'satellite' : 'street'));
  const toggle = (): void => {
    feelChoice();
    filter.setState({ baseMap: other });
  };
  return (
    <IconButton
      kind="floating"
      glyph={StackIcon}
      chosen={other === 'street'}
      label={t(`map.showBaseMap.${other}`)}
      onPress={toggle}
    />
  );
}

function LocateButton(): ReactNode {
  const { t } = useWords();
  const { map, toasts } = useServices();
  const { locate, locating } = useLocate();
  const goThere = async (): Promise<void> => {
    const place = await locate();
    if (!place) return;
    if (bboxContains(NORTH_BBOX, place)) map.view.setState({ camera: { place } });
    else toasts.show(t('map.noPosition.elsewhere'));
  };
  return (
    <IconButton
      kind="floating"
      glyph={CrosshairIcon}
      label={t('map.locate')}
      busy={locating}
      onPress={goThere}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', gap: space.sm, pointerEvents: 'box-none' },
  column: { gap: space.sm, pointerEvents: 'box-none' },
});
