import type { DayNight, Severity } from '@faodoi/core/hotspots/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, passOutlines, severityColors, size, themedStyles, usePalette } from '../../theme';
import { mapScreen } from '../../theme/mapScreen';

interface SeverityMarkProps {
  /** Grey without one. */
  severity?: Severity;
  dayNight?: DayNight;
  large?: boolean;
}

/** A dot as the map draws it. Words beside it always say the same. */
export function SeverityMark({ severity, dayNight, large }: SeverityMarkProps): ReactNode {
  const styles = useStyles();
  const { fieldEdge } = usePalette();
  const width = mapScreen.mark[large ? 'lg' : 'sm'];
  const fill = severity ? severityColors[severity] : fieldEdge;
  return (
    <View aria-hidden style={[{ width, height: width }, dayNight && styles.edged]}>
      <View
        style={[styles.dot, { backgroundColor: fill, borderColor: dayNight ? passOutlines[dayNight] : fill }]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Without an edge, a white outline is lost on a white card and a dark one on a dark card.
  edged: { borderRadius: corner.pill, borderWidth: size.hairline, borderColor: palette.fieldEdge },
  dot: { flex: 1, borderRadius: corner.pill, borderWidth: size.stroke },
}));
