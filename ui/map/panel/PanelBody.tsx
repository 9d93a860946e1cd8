// A tab for each question: which areas are worst, what is nearest, and where the data comes from and goes.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feelChoice } from '../../../device/haptics';
import { useOwnPosition, useWords } from '../../../state/hooks';
import type { Reading } from '../../../state/map/reading';
import { size, space, themedStyles } from '../../../theme';
import { Hairline } from '../../Card';
import { ChromeText } from '../ChromeText';
import { Touchable } from '../../Touchable';
import { useLocate } from '../useLocate';
import { DataTab } from './DataTab';
import { NearestList } from './NearestList';
import { WorstAreas } from './WorstAreas';

const TABS = ['worst', 'nearest', 'data'] as const;
export type PanelTab = (typeof TABS)[number];

export interface PanelBodyProps {
  reading: Reading;
  tab: PanelTab;
  onTab(tab: PanelTab): void;
}

export function PanelBody({ reading, tab, onTab }: PanelBodyProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const position = useOwnPosition();
  const { locate, locating } = useLocate();
  const choose = (next: PanelTab): void => {
    feelChoice();
    onTab(next);
    if (next === 'nearest' && !position && !locating) void locate();
  };
  return (
    <View style={styles.fill}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((each) => (
          <Touchable
            key={each}
            role="tab"
            aria-selected={each === tab}
            onPress={() => choose(each)}
            style={[styles.tab, each === 'nearest' && styles.oneWord, each === tab && styles.chosen]}
          >
            <ChromeText variant="label" color={each === tab ? 'accent' : 'muted'} centered>
              {t(`panel.tabs.${each}`)}
            </ChromeText>
          </Touchable>
        ))}
      </View>
      <Hairline />
      <View role="tabpanel" aria-label={t(`panel.tabs.${tab}`)} style={styles.fill}>
        {tab === 'worst' && <WorstAreas reading={reading} />}
        {tab === 'nearest' && <NearestList {...{ reading, position, locating }} onLocate={locate} />}
        {tab === 'data' && <DataTab reading={reading} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  tabs: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderBottomWidth: size.stroke,
    borderColor: palette.card,
  },
  oneWord: { flexShrink: 0 },
  chosen: { borderColor: palette.accent },
}));
