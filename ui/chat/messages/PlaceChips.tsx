import { findCoordinates } from '@faodoi/core/coordinates/find';
import { formatDegrees, formatHeading } from '@faodoi/core/coordinates/format';
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUserChat } from '../../../state/chat/hooks';
import { useOwnPosition, useWords } from '../../../state/hooks';
import { useAreas } from '../../../state/map/useAreas';
import { corner, size, space, themedStyles } from '../../../theme';
import { wellOnAccent } from '../../../theme/chat';
import { Icon } from '../../Icon';
import { placeText } from '../../map/wording';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useShowPlace } from '../navigation';

function PlaceChip({ place, ours }: { place: LatLon; ours: boolean }): ReactNode {
  const styles = useStyles();
  const { t, language } = useWords();
  const showPlace = useShowPlace();
  const { role } = useUserChat();
  const position = useOwnPosition();
  const areas = useAreas().data;

  return (
    <Touchable onPress={() => showPlace(place)} style={[styles.chip, ours && styles.onAccent]}>
      <Icon glyph={MapPinIcon} color={ours ? 'onAccent' : 'accent'} filled />
      <View style={styles.words}>
        <Text variant="label" color={ours ? 'onAccent' : 'accent'}>
          {t('chat.showOnMap')}
        </Text>
        <Text variant="note" color={ours ? 'onAccent' : 'body'}>
          {placeText(areas, place, { t, language })}
          {!ours && role === 'member' && position && `\n${formatHeading(position, place, t)}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** A chip for each place that the text names by its coordinates. */
export function PlaceChips({ text, ours }: { text: string; ours: boolean }): ReactNode {
  const places = useMemo(() => findCoordinates(text), [text]);
  return places.map((place) => <PlaceChip key={formatDegrees(place)} place={place} ours={ours} />);
}

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: size.target,
    marginHorizontal: space.xs,
    marginBottom: space.xs,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: corner.bubble - space.xs,
    backgroundColor: palette.ground,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  onAccent: { backgroundColor: wellOnAccent },
  words: { flexShrink: 1 },
}));
