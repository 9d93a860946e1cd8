// Choices are a draft until "View results on map", so going back changes nothing.
import { DEFAULT_FILTER, type FilterState } from '@faodoi/core/hotspots/filter';
import { MAX_DAYS, SATELLITE_NAMES, SATELLITES } from '@faodoi/core/hotspots/model';
import { windowStart } from '@faodoi/core/hotspots/window';
import { formatTime } from '@faodoi/core/time/format';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useState, type ReactNode } from 'react';
import { useNow, useOnline, useWords } from '../../state/hooks';
import { useServices } from '../../state/services';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChoicePills } from '../ChoicePills';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { useGoBack } from '../useGoBack';
import { AreaSection } from './AreaSection';

const SATELLITE_CHOICES = SATELLITES.map((value) => ({ value, label: SATELLITE_NAMES[value] }));
const DAY_CHOICES = Array.from({ length: MAX_DAYS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function FilterScreen(): ReactNode {
  const { t, language } = useWords();
  const { map } = useServices();
  const online = useOnline();
  const now = useNow();
  const goBack = useGoBack();
  const [draft, setDraft] = useState(map.filter.getState);
  const change = (fields: Partial<FilterState>): void => setDraft({ ...draft, ...fields });

  const apply = (): void => {
    map.applyFilter(draft);
    goBack();
  };
  const since = formatTime(windowStart(now, draft.days), 'dayTime', language);

  return (
    <Screen
      title={t('filter.title')}
      actions={
        <Button
          kind="link"
          label={t('filter.reset')}
          onPress={() => change({ ...DEFAULT_FILTER, baseMap: draft.baseMap })}
        />
      }
      footer={
        <>
          {!online && (
            <Banner
              tone="caution"
              glyph={WifiSlashIcon}
              text={t('errors.offline')}
              detail={t('filter.offline')}
            />
          )}
          <Button kind="main" label={t('filter.apply')} disabled={!online} onPress={apply} />
        </>
      }
    >
      <AreaSection areaId={draft.areaId} onChange={(areaId) => change({ areaId })} />
      <Section label={t('filter.satellite')}>
        <ChoicePills<FilterState['satellite']>
          label={t('filter.satellite')}
          choices={[{ value: 'ALL', label: t('filter.allSatellites') }, ...SATELLITE_CHOICES]}
          value={draft.satellite}
          onChange={(satellite) => change({ satellite })}
        />
      </Section>
      <Section label={t('filter.timeOfDay')}>
        <ChoicePills<FilterState['dayNight']>
          label={t('filter.timeOfDay')}
          choices={[
            { value: 'BOTH', label: t('filter.dayNight.BOTH') },
            { value: 'D', label: t('filter.dayNight.D'), glyph: SunIcon },
            { value: 'N', label: t('filter.dayNight.N'), glyph: MoonIcon },
          ]}
          value={draft.dayNight}
          onChange={(dayNight) => change({ dayNight })}
        />
      </Section>
      <Section label={t('filter.days')} footnote={t('filter.since', { time: since })}>
        <ChoicePills
          label={t('filter.days')}
          choices={DAY_CHOICES}
          value={draft.days}
          onChange={(days) => change({ days })}
        />
      </Section>
    </Screen>
  );
}
