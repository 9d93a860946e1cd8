import { SATELLITE_NAMES } from '@faodoi/core/hotspots/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { space } from '../../../theme';
import { ChromeText } from '../ChromeText';
import { DASH } from '../wording';
import { satelliteLines } from './satelliteLines';

/** What the colours mean, and how fresh each satellite is. */
export function SmallPrint({ reading, brief }: { reading: Reading; brief?: boolean }): ReactNode {
  const words = useWords();
  const { t } = words;
  const lines = satelliteLines(reading, words).filter(
    ({ state }, at) => !brief || at === 0 || state !== 'ended',
  );
  return (
    <View style={styles.print}>
      {!brief && <ChromeText variant="fine">{t('panel.legendNote')}</ChromeText>}
      <View style={styles.satellites}>
        {lines.length === 0 && <ChromeText variant="fine">{DASH}</ChromeText>}
        {lines.map(({ satellite, state, age }) => (
          <ChromeText key={satellite} variant="fine">
            <ChromeText variant="fine" weight="strong" color="body">
              {SATELLITE_NAMES[satellite]}
            </ChromeText>{' '}
            {state === 'current' ? (age ?? DASH) : t(`panel.state.${state}`)}
          </ChromeText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { paddingTop: space.xs, paddingHorizontal: space.gutter },
  satellites: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
