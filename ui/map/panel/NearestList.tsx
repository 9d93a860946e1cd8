// Every hotspot on the map as a list. It is also how a screen reader reaches them.
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { dial, FOREST_FIRE_LINE } from '../../../device/links';
import { useWords } from '../../../state/hooks';
import type { Cluster } from '../../../state/map/clusters';
import { useHotspotList } from '../../../state/map/useHotspotList';
import { Button } from '../../Button';
import { Hairline } from '../../Card';
import { NothingListed } from './ListNote';
import { NearestLimits, type NearestLimitsProps } from './NearestLimits';
import { NearestRow } from './NearestRow';

export function NearestList(props: NearestLimitsProps): ReactNode {
  const { t } = useWords();
  const { reading, position } = props;
  const list = useHotspotList(reading, position);
  const [unfoldedRow, setUnfoldedRow] = useState<number | null>(null);
  const items = useMemo(
    () =>
      list?.clusters.flatMap((cluster): { row: number; cluster?: Cluster }[] => {
        const others = cluster.row === unfoldedRow ? Array.from(cluster.others, (row) => ({ row })) : [];
        return [{ row: cluster.row, cluster }, ...others];
      }),
    [list, unfoldedRow],
  );

  return (
    <>
      <FlatList
        data={items}
        windowSize={5}
        onEndReached={list?.showMore}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) =>
          list ? (
            <NearestRow
              {...item}
              scene={list.scene}
              from={list.from}
              now={reading.now}
              unfolded={item.row === unfoldedRow}
              onUnfold={setUnfoldedRow}
            />
          ) : null
        }
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={<NearestLimits {...props} />}
        ListEmptyComponent={<NothingListed reading={reading} pending={!list} />}
        ListFooterComponent={
          list?.showMore && <Button kind="link" label={t('panel.showMore')} onPress={list.showMore} />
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
