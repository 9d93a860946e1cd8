import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useWords } from '../../state/hooks';
import type { Preferences } from '../../state/preferences';
import { useServices } from '../../state/services';
import { ChoicePills } from '../ChoicePills';
import { Section } from '../Section';

const THEMES = ['device', 'light', 'dark'] as const;

export function PreferenceSections(): ReactNode {
  const { t } = useWords();
  const { preferences } = useServices();
  const chosen = useStore(preferences);
  return (
    <>
      <Section label={t('about.settings.language')}>
        <ChoicePills<Preferences['language']>
          label={t('about.settings.language')}
          // Each language is named in itself, so that it can be found from the other.
          choices={[
            { value: 'device', label: t('about.settings.device') },
            { value: 'th', label: 'ไทย' },
            { value: 'en', label: 'English' },
          ]}
          value={chosen.language}
          onChange={(language) => preferences.setState({ language })}
        />
      </Section>
      <Section label={t('about.settings.theme')}>
        <ChoicePills
          label={t('about.settings.theme')}
          choices={THEMES.map((value) => ({ value, label: t(`about.settings.${value}`) }))}
          value={chosen.theme}
          onChange={(theme) => preferences.setState({ theme })}
        />
      </Section>
    </>
  );
}
