// The count, the period and how new the news is: the first thing read, and all that many people need.
import type { Wording } from '@faodoi/core/hotspots/shareCautions';
import { countOf } from '@faodoi/core/hotspots/tally';
import { formatCount } from '@faodoi/core/i18n/digits';
import { formatTime } from '@faodoi/core/time/format';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useAreas } from '../../../state/map/useAreas';
import { useServices } from '../../../state/services';
import { corner, size, space, themedStyles } from '../../../theme';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { ChromeText } from '../ChromeText';
import { Touchable } from '../../Touchable';
import { countText, coverageText, DASH, gapsText, joinParts, loadedText, roundText } from '../wording';

interface HeadlineProps {
  reading: Reading;
  brief?: boolean;
  fold?: { open: boolean; toggle(): void };
}

function titleOf({ scene, trouble, count, tally, lens }: Reading, words: Wording): string {
  const { t } = words;
  if (count === null) return t(scene || trouble ? 'panel.noCount' : 'panel.loading');
  const all = countOf(tally, { round: lens.round, inNorth: true });
  return count === all
    ? countText(count, words)
    : t('panel.countOfAll', { n: formatCount(count), all: formatCount(all) });
}

function periodOf({ scene, verdict, tally, lens }: Reading, words: Wording, brief = false): string {
  const { t, language } = words;
  if (!scene || verdict.since === null) return DASH;
  const beyond = countOf(tally, { ...lens, inNorth: false });
  return joinParts([
    lens.round === null
      ? t('panel.since', { time: formatTime(verdict.since, 'dayTime', language) })
      : roundText(lens.round, words),
    beyond > 0 && t(brief ? 'panel.beyondBrief' : 'panel.beyond', { n: formatCount(beyond) }),
    !scene.places && tally.length > 0 && t('panel.unplaced'),
  ]);
}

function cautionOf(reading: Reading, words: Wording): string {
  const chosen = reading.rounds.find(({ round }) => round === reading.lens.round);
  const shortfall =
    chosen && (chosen.count === null || chosen.missing.length > 0) && coverageText(chosen, words);
  // In trouble, the banner gives the load time.
  return joinParts([!reading.trouble && loadedText(reading, words), shortfall || gapsText(reading, words)]);
}

export function Headline({ reading, fold, brief }: HeadlineProps): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const { map } = useServices();
  const mayRetry = useAreas().isError || reading.trouble !== null || Boolean(reading.scene?.failed.length);
  const retry = { label: words.t('common.retry'), onPress: map.reload };
  const caution = cautionOf(reading, words);
  const lines = (
    <View style={styles.lines}>
      <ChromeText variant="heading" testID="hotspot-count">
        {titleOf(reading, words)}
      </ChromeText>
      <ChromeText variant="fine">{periodOf(reading, words, brief)}</ChromeText>
      {caution !== '' && (
        <ChromeText variant="fine" weight="strong" color="caution">
          {caution}
        </ChromeText>
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      {fold ? (
        <Touchable testID="panel-toggle" aria-expanded={fold.open} onPress={fold.toggle} style={styles.main}>
          {lines}
          <View style={styles.caret}>
            <Icon glyph={fold.open ? CaretDownIcon : CaretUpIcon} size="sm" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.main}>{lines}</View>
      )}
      {mayRetry && brief && <IconButton {...retry} glyph={ArrowClockwiseIcon} />}
      {mayRetry && !brief && <Button {...retry} kind="link" style={styles.retry} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  lines: { flex: 1 },
  caret: { padding: space.sm, borderRadius: corner.pill, backgroundColor: palette.well },
  retry: { maxWidth: '35%', paddingLeft: 0 },
}));
