// Province, district and sub-district. Choosing a level fills in those above it and clears those below.
import { AREA_LEVELS, type AreaLevel } from '@faodoi/core/areas/model';
import { areaName } from '@faodoi/core/areas/names';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { feelChoice } from '../../device/haptics';
import { useWords } from '../../state/hooks';
import { useAreas } from '../../state/map/useAreas';
import { Loading } from '../EmptyState';
import { FailureBanner } from '../FailureBanner';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { AreaPicker } from './AreaPicker';

interface AreaSectionProps {
  areaId: string | null;
  onChange: (areaId: string | null) => void;
}

export function AreaSection({ areaId, onChange }: AreaSectionProps): ReactNode {
  const { t, language } = useWords();
  const { data: areas, error, refetch } = useAreas();
  const [picking, setPicking] = useState<AreaLevel | null>(null);

  if (!areas) {
    return (
      <Section label={t('filter.area')}>
        {error ? (
          <FailureBanner error={error} detail={t('filter.areasFailed')} onRetry={refetch} />
        ) : (
          <Loading />
        )}
      </Section>
    );
  }

  const area = areas.byId(areaId);
  const chosenByDepth = area ? areas.pathOf(area).reverse() : [];
  const pickingDepth = picking ? AREA_LEVELS.indexOf(picking) : 0;
  return (
    <>
      <Section rows label={t('filter.area')}>
        {AREA_LEVELS.map((level, depth) => {
          const chosen = chosenByDepth[depth];
          return (
            <ListRow
              key={level}
              title={t(`filter.level.${level}`)}
              value={chosen ? areaName(chosen, language) : t(`filter.any.${level}`)}
              valueColor={chosen ? 'accent' : 'muted'}
              trailing={<Icon glyph={CaretRightIcon} size="sm" color="muted" />}
              onPress={() => setPicking(level)}
            />
          );
        })}
      </Section>
      {picking && (
        <AreaPicker
          areas={areas}
          level={picking}
          within={chosenByDepth.slice(0, pickingDepth).at(-1)}
          chosen={chosenByDepth[pickingDepth]}
          onClose={() => setPicking(null)}
          onChoose={(choice) => {
            feelChoice();
            setPicking(null);
            onChange(choice?.id ?? null);
          }}
        />
      )}
    </>
  );
}
