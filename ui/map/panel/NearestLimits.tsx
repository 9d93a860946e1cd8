// Above the Nearest list: each reason why its first row may not be the nearest fire.
import { areaTitle } from '@faodoi/core/areas/names';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import type { Fix } from '../../../device/location';
import { useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { useServices } from '../../../state/services';
import { ListRow } from '../../ListRow';
import { useOldFixText } from '../useLocate';
import { joinParts, justOutsideText } from '../wording';
import { ListNote } from './ListNote';

export interface NearestLimitsProps {
  reading: Reading;
  position: Fix | null;
  locating: boolean;
  onLocate(): void;
}

export function NearestLimits({ reading, position, locating, onLocate }: NearestLimitsProps): ReactNode {
  const { t } = useWords();
  const oldFix = useOldFixText();
  return (
    <>
      {(!position || oldFix !== null) && (
        <ListRow
          glyph={CrosshairIcon}
          color="accent"
          title={t(locating ? 'panel.locating' : position ? 'panel.locateAgain' : 'panel.useLocation')}
          detail={oldFix ?? t('panel.newestFirst')}
          onPress={locating ? undefined : onLocate}
        />
      )}
      <AreaLimit reading={reading} position={position} />
    </>
  );
}

function AreaLimit({ reading, position }: Pick<NearestLimitsProps, 'reading' | 'position'>): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const { map } = useServices();
  const { area, places } = reading.scene ?? {};
  if (!area || !places) return null;
  const name = areaTitle(area, language);
  const away = position !== null && !places.areas.locate(position)?.id.startsWith(area.id);
  const warning = joinParts(
    [away && t('panel.youAreOutside', { area: name }), justOutsideText(reading, words)],
    '\n',
  );
  if (!warning) return <ListNote>{t('panel.onlyIn', { area: name })}</ListNote>;
  return (
    <ListRow
      glyph={WarningIcon}
      color="caution"
      title={warning}
      detail={t('panel.listNorth')}
      onPress={() => map.chooseArea(null)}
    />
  );
}
