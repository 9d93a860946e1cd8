import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { openPage } from '../../device/links';
import { useWords } from '../../state/hooks';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const SOURCES = [
  ['firms', 'https://earthdata.nasa.gov/firms'],
  ['lance', 'https://www.earthdata.nasa.gov/data/projects/lance/disclaimer'],
  ['boundaries', 'https://data.humdata.org/dataset/cod-ab-tha'],
  ['naturalEarth', 'https://www.naturalearthdata.com/'],
  ['geoNames', 'https://www.geonames.org/'],
  ['blueMarble', 'https://earthobservatory.nasa.gov/features/BlueMarble'],
  ['relief', 'https://github.com/matplotlib/basemap'],
  ['openStreetMap', 'https://www.openstreetmap.org/copyright'],
] as const;

export function DataSources(): ReactNode {
  const { t } = useWords();
  return (
    <Section rows label={t('about.sourcesLabel')}>
      {SOURCES.map(([source, url]) => (
        <ListRow
          key={source}
          title={t(`about.sources.${source}.name`)}
          detail={t(`about.sources.${source}.use`)}
          trailing={<Icon glyph={ArrowSquareOutIcon} color="accent" />}
          onPress={() => openPage(url)}
        />
      ))}
    </Section>
  );
}
