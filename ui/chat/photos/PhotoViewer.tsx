// A photo at full screen. The thumbnail stands in until the whole one has come.
import { formatTime } from '@faodoi/core/time/format';
import { StatusBar } from 'expo-status-bar';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { usePhoto } from '../../../state/chat/hooks';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { useWords } from '../../../state/hooks';
import { palettes, SchemeContext, space } from '../../../theme';
import { photoGround } from '../../../theme/chat';
import { FailureBanner } from '../../FailureBanner';
import { IconButton } from '../../IconButton';
import { Overlay } from '../../Overlay';
import { Text } from '../../Text';

const ZOOM_STEP = 2;

export function PhotoViewer({ row, onClose }: { row: ThreadRow; onClose: () => void }): ReactNode {
  const { t, language } = useWords();
  const insets = useSafeAreaInsets();
  const fitted = fitContainer(row.photoWidth / row.photoHeight, useWindowDimensions());
  const thumbnail = usePhoto(row, 'thumbnail');
  const full = usePhoto(row, 'full');
  const uri = full.data ?? thumbnail.data;

  const zoom = useRef<ResumableZoomRefType>(null);
  const zoomBy = (factor: number): void => zoom.current?.zoom(zoom.current.getState().scale * factor);

  return (
    <Overlay label={t('chat.photo')} onClose={onClose}>
      <SchemeContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView style={styles.ground}>
          <ResumableZoom ref={zoom} extendGestures>
            <View style={fitted}>
              {uri !== undefined && <Image aria-label={t('chat.photo')} source={{ uri }} style={fitted} />}
            </View>
          </ResumableZoom>

          <View style={[styles.bar, styles.top, { paddingTop: insets.top + space.sm }]}>
            <IconButton glyph={XIcon} label={t('common.close')} onPress={onClose} />
            <Text variant="label" numberOfLines={1} style={styles.time}>
              {!row.unsent && formatTime(row.lateSince ?? row.time, 'dayTime', language)}
            </Text>
            {full.isFetching && (
              <ActivityIndicator aria-label={t('common.loading')} color={palettes.dark.heading} />
            )}
            <IconButton
              glyph={MagnifyingGlassMinusIcon}
              label={t('chat.zoomOut')}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              glyph={MagnifyingGlassPlusIcon}
              label={t('chat.zoomIn')}
              onPress={() => zoomBy(ZOOM_STEP)}
            />
          </View>

          {(row.text !== null || full.isError) && (
            <View style={[styles.bar, styles.bottom, { paddingBottom: insets.bottom + space.gutter }]}>
              <FailureBanner error={full.error} onRetry={full.refetch} />
              {row.text !== null && (
                <Text color="heading" numberOfLines={3} centered>
                  {row.text}
                </Text>
              )}
            </View>
          )}
        </GestureHandlerRootView>
      </SchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: photoGround },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: palettes.dark.scrim },
  top: { top: 0, flexDirection: 'row', alignItems: 'center', padding: space.sm },
  bottom: { bottom: 0, gap: space.sm, padding: space.gutter },
  time: { flex: 1 },
});
