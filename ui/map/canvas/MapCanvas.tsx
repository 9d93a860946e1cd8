// The drawn map. Until it can draw, it says so: a blank map would read as "no fires".
import { distanceM } from '@faodoi/core/coordinates/geometry';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useWords } from '../../../state/hooks';
import { useServices } from '../../../state/services';
import { corner, space, themedStyles } from '../../../theme';
import { creditType } from '../../../theme/map';
import { EmptyState } from '../../EmptyState';
import { Text } from '../../Text';
import { fingertipReachM, type MapView } from './camera';
import { MapNotes } from './MapNotes';
import { MapSurface } from './MapSurface';
import type { MapCanvasProps, TeamPin } from './types';
import { useCamera } from './useCamera';
import { useDetailedMaps } from './useDetailedMaps';
import { useMapFiles } from './useMapFiles';
import { useMapStyle } from './useMapStyle';

/** A pin takes less than a whole fingertip, so that the fire beside a crew can still be tapped. */
const PIN_REACH_SHARE = 0.7;

function pinUnder(tap: MapView, pins: readonly TeamPin[]): TeamPin | undefined {
  return pins
    .filter((pin) => distanceM(tap, pin) <= fingertipReachM(tap) * PIN_REACH_SHARE)
    .sort((one, other) => distanceM(tap, one) - distanceM(tap, other))[0];
}

export function MapCanvas({
  ref,
  initialBounds,
  padding,
  onTap,
  onTeamPinPress,
  ...content
}: MapCanvasProps): ReactNode {
  const { t } = useWords();
  const { presence } = useServices();
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [stage, setStage] = useState<'loading' | 'drawn' | 'failed'>('loading');
  const files = useMapFiles();
  const detailedMap = useDetailedMaps()[content.baseMap];
  const style = useMapStyle(content, files.data, detailedMap);
  const frame = size && { ...size, padding: { ...padding, bottom: padding.bottom + creditType.lineHeight } };
  const { view, destination, onSettle } = useCamera(ref, frame, initialBounds);

  // A phone takes the graphics from a page in the background, and a lost signal takes the map's code.
  useEffect(
    () =>
      presence.subscribe(({ foreground }) => {
        if (foreground) setStage((before) => (before === 'failed' ? 'loading' : before));
      }),
    [presence],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that lies under another has no size on the web.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function press(at: MapView, namedPinId: string | undefined): void {
    const pinId = pinUnder(at, content.teamPins)?.id ?? namedPinId;
    if (pinId === undefined) onTap({ lat: at.lat, lon: at.lon, radiusM: fingertipReachM(at) });
    else onTeamPinPress(pinId);
  }

  function retry(): void {
    if (files.isError) void files.refetch();
    setStage('loading');
  }

  return (
    <View testID="map" style={styles.map} onLayout={measure}>
      {stage === 'failed' || files.isError ? (
        <ScrollView role="alert" style={[styles.clearPart, padding]} contentContainerStyle={styles.failure}>
          <EmptyState
            glyph={MapTrifoldIcon}
            title={t('baseMap.failedTitle')}
            detail={t('baseMap.failedBody')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </ScrollView>
      ) : (
        <>
          {style && frame && view && (
            <MapSurface
              style={style}
              label={t(`baseMap.${content.baseMap}`)}
              frame={frame}
              initialView={view}
              destination={destination}
              position={content.position}
              onSettle={onSettle}
              onPress={press}
              onReady={() => setStage((before) => (before === 'loading' ? 'drawn' : before))}
              onFailure={() => setStage('failed')}
            />
          )}
          <View style={[styles.clearPart, styles.untouchable, padding]}>
            {stage === 'drawn' && frame && view ? (
              <MapNotes baseMap={content.baseMap} detailedMap={detailedMap} view={view} frame={frame} />
            ) : (
              <Text variant="note" style={styles.loading}>
                {t('baseMap.loading')}
              </Text>
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  map: { ...StyleSheet.absoluteFill, backgroundColor: palette.ground },
  clearPart: { position: 'absolute' },
  untouchable: { pointerEvents: 'none', paddingHorizontal: space.sm, paddingBottom: space.xs },
  failure: { flexGrow: 1 },
  loading: { margin: 'auto', padding: space.md, borderRadius: corner.pill, backgroundColor: palette.glass },
}));
