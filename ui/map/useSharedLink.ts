import { LINK_PARAMS, parseViewLink } from '@faodoi/core/hotspots/link';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../state/services';

const NO_PARAMS = Object.fromEntries(LINK_PARAMS.map((name) => [name, undefined]));

/** Opens the view that the address names, then clears it, so that a reload keeps what the user chose since. */
export function useSharedLink(): void {
  const { map } = useServices();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  // The router makes a new object at every render.
  const params = JSON.stringify(useLocalSearchParams());
  useFocusEffect(
    useCallback(() => {
      const link = parseViewLink(JSON.parse(params));
      if (!link) return;
      map.openLink(link);
      navigation.setParams(NO_PARAMS);
    }, [map, navigation, params]),
  );
}
