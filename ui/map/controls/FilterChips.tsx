import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useServices } from '../../../state/services';
import { size, space } from '../../../theme';
import { TeamLayerChip } from '../../team/TeamLayerChip';
import { Touchable } from '../../Touchable';
import { filterTexts, hiddenText, roundText } from '../wording';
import { Chip, CHIP_REACH, NoticeChip, RemovableChip } from './Chip';

/** Describes the dots on screen, which after a failed load are not those of the stored filter. */
export function FilterChips({ reading, brief }: { reading: Reading; brief: boolean }): ReactNode {
  const words = useWords();
  const router = useRouter();
  const { view, status } = useServices().map;
  const notice = useStore(status.remembered, (state) => state.notice?.[words.language]);
  const marked = useStore(view, ({ mark }) => mark !== null);
  const texts = filterTexts(reading, words, brief);
  const hidden = hiddenText(reading, words);
  const { round } = reading.lens;
  return (
    <View style={[styles.row, styles.all]}>
      {texts.length > 0 && (
        <Touchable
          aria-label={words.t('map.activeFilters', { chips: texts.join(', ') })}
          onPress={() => router.navigate('/filter')}
          style={[styles.row, CHIP_REACH]}
        >
          {texts.map((text) => (
            <Chip key={text} text={text} />
          ))}
        </Touchable>
      )}
      {round !== null && (
        <RemovableChip text={roundText(round, words)} onRemove={() => view.showRound(null)} />
      )}
      {hidden && <RemovableChip text={hidden} onRemove={view.showEverySeverity} />}
      {marked && (
        <RemovableChip
          text={words.t('map.markChip')}
          onRemove={() => view.setState({ mark: null, focus: null })}
        />
      )}
      <TeamLayerChip />
      {notice !== undefined && <NoticeChip text={notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: space.sm,
  },
  all: { minHeight: size.target, paddingVertical: space.sm, pointerEvents: 'box-none' },
});
