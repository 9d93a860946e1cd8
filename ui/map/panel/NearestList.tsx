// Every hotspot on the map as a list: nearest first, or newest first with no position.
// It is also how a screen reader reaches them.
import { areaTitle } from '@faodoi/core/areas/names';
import type { LatLon } from '@faodoi/core/coordinates/geometry';
import { nearestFirst, newestFirst } from '@faodoi/core/hotspots/nearby';
import { applyLens } from '@faodoi/core/hotspots/select';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { dial, FOREST_FIRE_LINE } from '../../../device/links';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useSliced } from '../../../state/map/useSliced';
import { Button } from '../../Button';
import { Hairline } from '../../Card';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { justOutsideText } from '../wording';
import { ListNote, NothingListed } from './ListNote';
import { NearestRow } from './NearestRow';

const PAGE = 50;

interface NearestListProps {
  reading: Reading;
  position: LatLon | null;
  locating: boolean;
  onLocate(): void;
}

export function NearestList({ reading, position, locating, onLocate }: NearestListProps): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const { scene, lens, now } = reading;
  // The order keeps its own scene and position, because its row numbers mean nothing in the next one.
  const sorted = useSliced(
    useCallback(
      function* () {
        if (!scene) return undefined;
        const { columns } = scene;
        const shown = yield* applyLens(columns, scene.rows, lens);
        const order = yield* position ? nearestFirst(columns, shown, position) : newestFirst(columns, shown);
        return { scene, position, order };
      },
      [scene, lens, position],
    ),
  );
  const [length, setLength] = useState(PAGE);
  const rows = useMemo(() => Array.from(sorted?.order.subarray(0, length) ?? []), [sorted, length]);
  const showMore = rows.length < (sorted?.order.length ?? 0) ? () => setLength(length + PAGE) : undefined;
  const outside = justOutsideText(reading, words);

  return (
    <>
      <FlatList
        data={rows}
        windowSize={5}
        onEndReached={showMore}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) =>
          sorted ? <NearestRow scene={sorted.scene} from={sorted.position} row={item} now={now} /> : null
        }
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <>
            {!position && (
              <ListRow
                glyph={CrosshairIcon}
                color="accent"
                title={t(locating ? 'panel.locating' : 'panel.useLocation')}
                detail={t('panel.newestFirst')}
                onPress={locating ? undefined : onLocate}
              />
            )}
            {scene?.area && (
              <ListNote>
                {t('panel.onlyIn', { area: areaTitle(scene.area, language) })}
                {outside && <Text variant="label" color="caution">{`\n${outside}`}</Text>}
              </ListNote>
            )}
          </>
        }
        ListEmptyComponent={<NothingListed reading={reading} pending={!sorted} />}
        ListFooterComponent={
          showMore && <Button kind="link" label={t('panel.showMore')} onPress={showMore} />
        }
      />
      <Hairline />
      <Button
        kind="link"
        glyph={PhoneIcon}
        label={t('panel.call', { phone: FOREST_FIRE_LINE })}
        onPress={() => void dial(FOREST_FIRE_LINE)}
      />
    </>
  );
}
