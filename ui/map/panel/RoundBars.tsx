// The bars themselves. A true zero is a flat line; a round with no data is an empty dashed box, with a
// clock in it if it is still to come and a question mark if it never will.
import { SEVERITIES } from '@faodoi/core/hotspots/model';
import { roundKind, roundMiddle } from '@faodoi/core/hotspots/rounds';
import { countOf } from '@faodoi/core/hotspots/tally';
import { bangkokClock, formatTime } from '@faodoi/core/time/format';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { ChartRound, Reading } from '../../../state/map/reading';
import { corner, severityColors, size, space, themedStyles } from '../../../theme';
import { mapScreen } from '../../../theme/mapScreen';
import { Icon } from '../../Icon';
import type { TextProps } from '../../Text';
import { ChromeText } from '../ChromeText';
import { countOrDash } from '../wording';

/** Up to this many bars have room for a count and a date each. */
const ROOMY_UP_TO = 3;
const { chart } = mapScreen;

const Tick = (props: TextProps): ReactNode => (
  <ChromeText variant="fine" centered numberOfLines={1} {...props} />
);

export function RoundBars({ reading }: { reading: Reading }): ReactNode {
  const styles = useStyles();
  const { language } = useWords();
  const { rounds, lens } = reading;
  const roomy = rounds.length <= ROOMY_UP_TO;
  const most = Math.max(1, ...rounds.map(({ count }) => count ?? 0));
  const dates = rounds.map(({ round }) => bangkokClock(roundMiddle(round)).date());
  return (
    <View aria-hidden>
      <View style={styles.row}>
        {rounds.map((each) => (
          <View
            key={each.round}
            testID="round-bar"
            style={[styles.slot, each.round === lens.round && styles.chosen]}
          >
            <View style={[styles.plot, roomy && styles.headroom]}>
              {roomy && each.count !== null && (
                <Tick weight="strong" color="heading">
                  {countOrDash(each.count)}
                </Tick>
              )}
              <Bar {...each} reading={reading} most={most} />
            </View>
            {roomy && (
              <View style={styles.caption}>
                <Icon
                  glyph={roundKind(each.round) === 'morning' ? MoonIcon : SunIcon}
                  size="sm"
                  color="muted"
                />
                <Tick>{formatTime(roundMiddle(each.round), 'day', language)}</Tick>
              </View>
            )}
          </View>
        ))}
      </View>
      {!roomy && (
        <View style={styles.row}>
          {[...new Set(dates)].map((date) => (
            <View key={date} style={[styles.day, { flex: dates.filter((each) => each === date).length }]}>
              <Tick style={styles.date}>{date}</Tick>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function Bar({
  round,
  count,
  coverage,
  reading: { tally, lens },
  most,
}: ChartRound & { reading: Reading; most: number }): ReactNode {
  const styles = useStyles();
  if (count === null) {
    const awaited = coverage === 'upcoming' || coverage === 'arriving';
    return (
      <View
        testID={awaited ? 'round-awaited' : 'round-missing'}
        style={[styles.bar, styles.box, styles.unknown, !awaited && styles.lacking]}
      >
        <Icon
          glyph={awaited ? ClockIcon : QuestionMarkIcon}
          size="sm"
          color={awaited ? 'muted' : 'caution'}
        />
      </View>
    );
  }

  const stack = (
    <View style={[styles.stack, { height: Math.max(chart.least, (count / most) * chart.height) }]}>
      {SEVERITIES.map((severity) => (
        <View
          key={severity}
          style={{
            flexGrow: countOf(tally, { hidden: lens.hidden, round, severity, inNorth: true }),
            backgroundColor: severityColors[severity],
          }}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.bar}>
      {coverage === 'partial' && (
        <View testID="round-partial" style={[styles.box, styles.lacking, styles.behind]} />
      )}
      {stack}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  slot: { flex: 1, paddingHorizontal: size.hairline, paddingVertical: space.hair, borderRadius: corner.mark },
  chosen: {
    backgroundColor: palette.accentWash,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: size.stroke,
    zIndex: 1,
  },
  plot: { minHeight: chart.height, alignItems: 'center', justifyContent: 'flex-end' },
  headroom: { minHeight: chart.height + size.badge },
  bar: { width: '100%', maxWidth: chart.bar },
  stack: {
    flexDirection: 'column-reverse',
    borderTopLeftRadius: corner.mark,
    borderTopRightRadius: corner.mark,
    overflow: 'hidden',
    backgroundColor: palette.fieldEdge,
  },

  box: {
    height: chart.height,
    borderRadius: corner.mark,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: palette.fieldEdge,
  },
  unknown: { alignItems: 'center', justifyContent: 'center' },
  lacking: { borderColor: palette.caution, backgroundColor: palette.well },
  behind: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.hair },
  day: { alignItems: 'center' },
  date: { width: size.badge, maxWidth: size.badge },
}));
