import { useRouter } from 'expo-router';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../../state/hooks';
import { useAreas } from '../../../state/map/useAreas';
import { useIsLoading } from '../../../state/map/useReading';
import { useServices } from '../../../state/services';
import { corner, size, space, usePalette } from '../../../theme';
import { Glass } from '../../Glass';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { ChromeText } from '../ChromeText';
import { Touchable } from '../../Touchable';
import { areaText } from '../wording';

/** The path of the area on screen. Its arrow goes up a level, and the path itself opens the Filter. */
export function AreaPill({ areaId }: { areaId: string | null }): ReactNode {
  const words = useWords();
  const router = useRouter();
  const { map } = useServices();
  const { accent } = usePalette();
  const areas = useAreas().data;
  const loading = useIsLoading();
  const path = areaText(areas, areaId, words);
  const parentId = areas?.byId(areaId)?.parentId ?? null;
  return (
    <Glass style={styles.pill}>
      {areaId !== null && (
        <IconButton
          glyph={ArrowLeftIcon}
          label={words.t('map.upTo', { area: areaText(areas, parentId, words) })}
          onPress={() => map.chooseArea(parentId)}
        />
      )}
      <Touchable
        aria-label={words.t('map.changeArea', { area: path })}
        aria-busy={loading}
        onPress={() => router.navigate('/filter')}
        style={[styles.path, areaId === null && styles.alone]}
      >
        {areaId === null && <Icon glyph={MagnifyingGlassIcon} color="muted" />}
        <ChromeText variant={parentId ? 'label' : 'body'} weight="strong" color="heading" style={styles.text}>
          {path}
        </ChromeText>
        {/* Its place is kept, so that a refresh moves nothing. */}
        <ActivityIndicator aria-hidden animating={loading} color={accent} />
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: size.dialog, flexDirection: 'row', alignItems: 'center', borderRadius: corner.card },
  path: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: space.hair,
    paddingRight: space.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  alone: { paddingLeft: space.md, gap: space.sm },
  text: { flex: 1 },
});
