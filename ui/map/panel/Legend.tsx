import { SEVERITIES, type Severity } from '@faodoi/core/hotspots/model';
import { countOf } from '@faodoi/core/hotspots/tally';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feelChoice } from '../../../device/haptics';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useServices } from '../../../state/services';
import { corner, size, space, themedStyles } from '../../../theme';
import { SeverityMark } from '../../hotspot/SeverityMark';
import { Icon } from '../../Icon';
import { ChromeText } from '../ChromeText';
import { Touchable } from '../../Touchable';
import { countOrDash } from '../wording';

const WORST_FIRST = [...SEVERITIES].reverse();

/** Each severity with its count, as a switch for its dots, then the two outlines. */
export function Legend({ reading }: { reading: Reading }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View role="group" aria-label={t('panel.legend')} style={styles.legend}>
      {WORST_FIRST.map((severity) => (
        <Entry key={severity} severity={severity} reading={reading} />
      ))}
      <View style={styles.outlines}>
        {(['D', 'N'] as const).map((dayNight) => (
          <View key={dayNight} style={styles.key}>
            <SeverityMark dayNight={dayNight} />
            <ChromeText variant="fine">{t(`map.dayNight.${dayNight}`)}</ChromeText>
          </View>
        ))}
      </View>
    </View>
  );
}

function Entry({
  severity,
  reading: { tally, lens, count },
}: {
  severity: Severity;
  reading: Reading;
}): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { view } = useServices().map;
  const shown = !lens.hidden.includes(severity);
  const name = t(`share.severity.${severity}`);
  const figure = countOrDash(
    count === null ? null : countOf(tally, { round: lens.round, severity, inNorth: true }),
  );
  const toggle = (): void => {
    feelChoice();
    view.toggleSeverity(severity);
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={shown}
      aria-label={`${name} ${figure}`}
      onPress={toggle}
      style={[styles.entry, !shown && styles.off]}
    >
      <View style={styles.key}>
        {shown ? <SeverityMark severity={severity} /> : <Icon glyph={EyeSlashIcon} size="sm" color="muted" />}
        <ChromeText variant="fine">{name}</ChromeText>
      </View>
      <ChromeText variant="label" color={shown ? 'heading' : 'muted'}>
        {figure}
      </ChromeText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  legend: {
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  entry: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.field,
    borderWidth: size.hairline,
    borderColor: palette.well,
    backgroundColor: palette.well,
  },
  off: { backgroundColor: palette.card, borderColor: palette.fieldEdge, borderStyle: 'dashed' },
  outlines: { paddingLeft: space.xs, justifyContent: 'center' },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
