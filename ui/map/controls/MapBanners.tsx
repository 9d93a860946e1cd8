import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useAreas } from '../../../state/map/useAreas';
import { size, space } from '../../../theme';
import { LocationBanner } from '../../account/LocationBanner';
import { Banner } from '../../Banner';
import { mapNews } from './mapNews';

export function MapBanners({ reading, brief }: { reading: Reading; brief: boolean }): ReactNode {
  const words = useWords();
  const { isError: noBoundaries } = useAreas();
  const news = mapNews(reading, words);
  return (
    <View style={styles.banners}>
      {news && (
        <Banner
          floating
          tone={news.kind === 'clear' ? 'info' : 'caution'}
          glyph={news.kind === 'offline' ? WifiSlashIcon : undefined}
          text={news.text}
          detail={news.detail ?? undefined}
        />
      )}
      {noBoundaries && !reading.trouble && (
        <Banner floating tone="caution" text={words.t('map.noBoundaries')} />
      )}
      {!brief && <LocationBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { maxWidth: size.dialog, gap: space.sm, pointerEvents: 'box-none' },
});
