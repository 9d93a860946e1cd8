// A bar for each round of the period. The chart is also the scrubber.
import { nextRoundDue } from '@faodoi/core/hotspots/rounds';
import { formatTime } from '@faodoi/core/time/format';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feelChoice } from '../../../device/haptics';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useServices } from '../../../state/services';
import { space } from '../../../theme';
import { mapScreen } from '../../../theme/mapScreen';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { countText, coverageText, joinParts, roundText } from '../wording';
import { RoundBars } from './RoundBars';
import { StepSlider } from './StepSlider';

export function RoundsChart({ reading }: { reading: Reading }): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const { view } = useServices().map;
  const { rounds, lens, now } = reading;
  const at = rounds.findIndex(({ round }) => round === lens.round);
  const chosen = rounds[at];

  // Playing means that the round on screen is the one that play put there, so any other choice stops it.
  const [played, setPlayed] = useState<number | null>(null);
  const playing = played !== null && played === lens.round;
  const published = rounds.filter(({ coverage }) => coverage !== 'upcoming');
  const following = published[at + 1]?.round ?? null;
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(() => {
      setPlayed(following);
      view.showRound(following);
    }, mapScreen.playStepMs);
    return () => clearTimeout(timer);
  }, [playing, following, view]);

  const play = (): void => {
    const first = following ?? published[0]?.round ?? null;
    setPlayed(first);
    view.showRound(first);
  };
  const scrub = (index: number): void => {
    const round = rounds[index]?.round ?? null;
    if (round === view.getState().lens.round) return;
    feelChoice();
    setPlayed(null);
    view.showRound(round);
  };

  if (rounds.length === 0) return null;
  const coverage = chosen && coverageText(chosen, words);
  const name = chosen ? roundText(chosen.round, words) : t('panel.allRounds');
  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <IconButton
          kind="plain"
          chosen
          glyph={playing ? PauseIcon : PlayIcon}
          label={t(playing ? 'panel.pause' : 'panel.play')}
          onPress={playing ? () => setPlayed(null) : play}
        />
        <StepSlider
          label={t('panel.rounds')}
          steps={rounds.length}
          at={at}
          valueText={joinParts(
            [name, reading.count !== null && countText(reading.count, words), coverage],
            '. ',
          )}
          onScrub={scrub}
        >
          <RoundBars reading={reading} />
        </StepSlider>
      </View>
      <Text variant="fine">
        {joinParts([
          coverage,
          t('panel.nextDue', { time: formatTime(nextRoundDue(now).dueAt, 'time', language) }),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: space.sm, paddingHorizontal: space.gutter, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
