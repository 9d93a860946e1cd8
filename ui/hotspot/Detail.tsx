// A hotspot or a marked place, in the sheet of a phone or the column of a wide screen.
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useLayoutEffect, useRef, type JSXElementConstructor, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lendFocus } from '../../device/focus';
import { useWords } from '../../state/hooks';
import type { Reading } from '../../state/map/reading';
import { useAreas } from '../../state/map/useAreas';
import { useIsLoading } from '../../state/map/useReading';
import type { Selection } from '../../state/map/useSelection';
import { useServices } from '../../state/services';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { placeText } from '../map/wording';
import { ChromeText } from '../map/ChromeText';
import { Coordinates } from './Coordinates';
import { Distance } from './Facts';
import { HotspotFacts } from './HotspotFacts';
import { OverlapStepper } from './OverlapStepper';
import { SeverityMark } from './SeverityMark';

export interface DetailProps {
  reading: Reading;
  selection: Selection;
  Scroller: JSXElementConstructor<{ contentContainerStyle: StyleProp<ViewStyle>; children: ReactNode }>;
}

export function Detail({ reading, selection, Scroller }: DetailProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { view } = useServices().map;
  const { bottom } = useSafeAreaInsets();
  const areas = useAreas().data;
  const { found, place, hotspotId, spot } = selection;
  const frame = useRef<View>(null);
  useLayoutEffect(() => (frame.current ? lendFocus(frame.current) : undefined), []);

  return (
    <View ref={frame} role="dialog" aria-label={t('hotspot.title')} tabIndex={-1} style={styles.frame}>
      <View style={styles.head}>
        {found && <SeverityMark large severity={found.hotspot.severity} dayNight={found.hotspot.dayNight} />}
        <View aria-live="polite" style={styles.title}>
          <ChromeText role="heading" aria-level={2} variant="heading">
            {found
              ? t('hotspot.severity', { severity: t(`share.severity.${found.hotspot.severity}`) })
              : t('map.markChip')}
          </ChromeText>
          <ChromeText variant="note" color="body">
            {placeText(areas, place, words)}
          </ChromeText>
        </View>
        <IconButton glyph={XIcon} label={t('common.close')} onPress={view.deselect} />
      </View>
      {found?.overlap && (
        <OverlapStepper {...found.overlap} onStep={(next) => view.select(next, next.id, spot)} />
      )}
      <Scroller contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}>
        {found ? (
          <HotspotFacts {...found} reading={reading} />
        ) : (
          <>
            {hotspotId !== null && <NotFound reading={reading} />}
            <Distance to={place} />
            <Coordinates place={place} />
          </>
        )}
      </Scroller>
    </View>
  );
}

/** Only a complete, fresh result shows that a detection is really gone. */
function NotFound({ reading }: { reading: Reading }): ReactNode {
  const { t } = useWords();
  const why = reading.verdict.maySayNoHotspots ? 'hotspot.gone' : 'hotspot.unchecked';
  return <Banner tone="info" text={t(useIsLoading() ? 'hotspot.looking' : why)} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  head: {
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  title: { flex: 1 },
  content: { paddingTop: space.xs, paddingHorizontal: space.gutter, gap: space.md },
});
