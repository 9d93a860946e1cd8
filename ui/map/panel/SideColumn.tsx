// On a wide screen the panel is always open, and a hotspot's detail takes its place.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWords } from '../../../state/hooks';
import type { Selection } from '../../../state/map/useSelection';
import { shadow, space } from '../../../theme';
import { Card } from '../../Card';
import { Detail } from '../../hotspot/Detail';
import type { MapLayout } from '../useMapLayout';
import { Coverable } from './Coverable';
import { Headline } from './Headline';
import { Legend } from './Legend';
import { PanelBody, type PanelBodyProps } from './PanelBody';
import { SmallPrint } from './SmallPrint';

interface SideColumnProps extends PanelBodyProps {
  layout: MapLayout;
  width: number;
  selection: Selection | null;
}

export function SideColumn({ layout, width, selection, ...body }: SideColumnProps): ReactNode {
  const { t } = useWords();
  const { top, bottom, left } = layout.insets;
  const { reading } = body;
  return (
    <Card flush style={[styles.column, { top, bottom, left, width }]}>
      <Coverable
        role="region"
        aria-label={t('panel.title')}
        covered={selection !== null}
        style={styles.panel}
      >
        <Headline reading={reading} />
        <Legend reading={reading} />
        {layout.tall && <SmallPrint reading={reading} />}
        <PanelBody {...body} />
      </Coverable>
      {selection && (
        <View style={[StyleSheet.absoluteFill, styles.panel]}>
          <Detail reading={reading} selection={selection} Scroller={ScrollView} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', marginVertical: space.sm, marginLeft: space.md, ...shadow.floating },
  panel: { flex: 1, paddingTop: space.sm },
});
