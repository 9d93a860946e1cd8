import Constants from 'expo-constants';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { dial, FOREST_FIRE_LINE } from '../../device/links';
import { useWords } from '../../state/hooks';
import { corner, size, space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { Text } from '../Text';
import { DataSources } from './DataSources';
import { PreferenceSections } from './PreferenceSections';
import { Support } from './Support';

export function AboutScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t('about.title')}>
      <Card>
        <View style={styles.identity}>
          <Image aria-hidden source={require('../../assets/brand/badge.png')} style={styles.mark} />
          <View style={styles.words}>
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="note">{t('about.tagline')}</Text>
            <Text variant="note">
              {t('about.version', { version: Constants.expoConfig?.version ?? '–' })}
            </Text>
          </View>
        </View>
        <Button
          kind="main"
          glyph={PhoneIcon}
          label={t('about.callFireLine', { number: FOREST_FIRE_LINE })}
          onPress={() => dial(FOREST_FIRE_LINE)}
        />
      </Card>
      <Section label={t('about.disclaimerLabel')}>
        <Text weight="strong" color="heading">
          {t('about.disclaimer')}
        </Text>
        <Text>{t('about.limits')}</Text>
        <Text>{t('about.nasaWarning')}</Text>
      </Section>
      <PreferenceSections />
      <DataSources />
      <Section label={t('about.privacyLabel')}>
        <Text>{t('about.privacy')}</Text>
      </Section>
      <Support />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  mark: { width: size.mark, height: size.mark, borderRadius: corner.bubble },
  words: { flex: 1 },
});
