// The operator's tab: the rounds, the areas ranked for the one in view, and the summary to post.
import { AREA_LEVELS, type AreaLevel } from '@faodoi/core/areas/model';
import { levelBelow, rankAreas } from '@faodoi/core/hotspots/ranking';
import { summaryText } from '@faodoi/core/hotspots/shareText';
import { runNow } from '@faodoi/core/slices';
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useAreas } from '../../../state/map/useAreas';
import { useSliced } from '../../../state/map/useSliced';
import { useServices } from '../../../state/services';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { Text } from '../../Text';
import { useShareText } from '../useShareText';
import { ListNote, NothingListed } from './ListNote';
import { RankedRow } from './RankedRow';
import { RoundsChart } from './RoundsChart';

export function WorstAreas({ reading }: { reading: Reading }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { map } = useServices();
  const share = useShareText();
  const { isError: noBoundaries } = useAreas();
  const { scene, query, lens, tally, verdict } = reading;
  const area = scene?.area ?? null;
  const areas = scene?.places?.areas;

  // Control rooms report by district, so that is also where the whole north starts.
  const levels = AREA_LEVELS.slice(AREA_LEVELS.indexOf(levelBelow(area)));
  const [picked, setPicked] = useState<Record<string, AreaLevel>>({});
  const depth = area?.level ?? 'north';
  const level = picked[depth] ?? (area ? levelBelow(area) : 'district');
  const nextLevel = levels[(levels.indexOf(level) + levels.length - 1) % levels.length]!;

  const rank = useCallback(
    function* () {
      if (!scene?.places) return undefined;
      return yield* rankAreas(scene.columns, scene.rows, scene.places, {
        level,
        lens,
        rounds: verdict.rounds,
      });
    },
    [scene, level, lens, verdict.rounds],
  );
  const ranking = useSliced(rank);

  const shareSummary = (): void => {
    // Ranked afresh: the list on screen may be a moment behind the round that was just tapped.
    const ranked = runNow(rank());
    if (!ranked || !areas) return;
    const shown = { filter: query, lens };
    void share({ ...shown, hotspotId: null }, (link) =>
      summaryText({ ...shown, areas, tally, ranking: ranked, verdict, link }, words),
    );
  };

  const levelName = t(`panel.level.${level}`);
  return (
    <FlatList
      key={query.areaId}
      data={ranking}
      windowSize={5}
      keyExtractor={(item) => item.area.id}
      renderItem={({ item, index }) =>
        areas ? (
          <RankedRow
            {...item}
            areas={areas}
            within={query.areaId}
            place={index + 1}
            most={ranking?.[0]?.count ?? 0}
            onOpen={map.chooseArea}
          />
        ) : null
      }
      ListHeaderComponent={
        <>
          <RoundsChart reading={reading} />
          {areas && (
            <View style={styles.tools}>
              {nextLevel === level ? (
                <Text weight="strong" color="heading" style={styles.level}>
                  {levelName}
                </Text>
              ) : (
                <Button
                  kind="link"
                  glyph={CaretUpDownIcon}
                  label={levelName}
                  aria-label={t('panel.switchLevel', {
                    level: levelName,
                    next: t(`panel.level.${nextLevel}`),
                  })}
                  onPress={() => setPicked({ ...picked, [depth]: nextLevel })}
                />
              )}
              <Button
                kind="link"
                glyph={ShareNetworkIcon}
                label={t('panel.shareSummary')}
                onPress={shareSummary}
                style={styles.share}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        noBoundaries ? (
          <ListNote>{t('map.noBoundaries')}</ListNote>
        ) : (
          <NothingListed reading={reading} pending={!ranking} />
        )
      }
      ListFooterComponent={
        ranking?.some(({ change }) => change !== null) ? (
          <ListNote variant="fine">{t('panel.changeNote')}</ListNote>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  level: { paddingHorizontal: space.gutter },
  share: { paddingLeft: 0, marginLeft: 'auto' },
});
