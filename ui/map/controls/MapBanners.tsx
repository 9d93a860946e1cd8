import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useAreas } from '../../../state/map/useAreas';
import { useServices } from '../../../state/services';
import { corner, size, space, themedStyles } from '../../../theme';
import { LocationBanner } from '../../account/LocationBanner';
import { Banner } from '../../Banner';
import { Text } from '../../Text';
import { mapNews } from './mapNews';

export function MapBanners({ reading, brief }: { reading: Reading; brief: boolean }): ReactNode {
  const styles = useStyles();
  const words = useWords();
  const notice = useStore(useServices().map.status.remembered, (state) => state.notice?.[words.language]);
  const { isError: noBoundaries } = useAreas();
  const news = mapNews(reading, words);
  return (
    <View style={styles.banners}>
      {notice !== undefined && (
        <View role="note" style={styles.notice}>
          <Text variant="fine" weight="strong" color="card">
            {notice}
          </Text>
        </View>
      )}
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

const useStyles = themedStyles((palette) => ({
  banners: { maxWidth: size.dialog, gap: space.sm, pointerEvents: 'box-none' },
  notice: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corner.field,
    backgroundColor: palette.heading,
  },
}));
