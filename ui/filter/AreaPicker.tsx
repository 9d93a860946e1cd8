// One level's list of areas, with type-ahead.
import type { Area, AreaLevel, Areas } from '@faodoi/core/areas/model';
import { areaTitle, formatAreaPath } from '@faodoi/core/areas/names';
import { searchAreas } from '@faodoi/core/areas/search';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useWords } from '../../state/hooks';
import { space } from '../../theme';
import { Card, Hairline } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Overlay } from '../Overlay';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { useIsWide } from '../useIsWide';

interface AreaPickerProps {
  areas: Areas;
  level: AreaLevel;
  /** The chosen area above this level. Without one, the list covers the whole north. */
  within: Area | undefined;
  chosen: Area | undefined;
  onChoose: (area: Area | undefined) => void;
  onClose: () => void;
}

export function AreaPicker({ areas, level, within, chosen, onChoose, onClose }: AreaPickerProps): ReactNode {
  const { t, language } = useWords();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';

  // People type the name they know into whichever picker is open, so a miss widens the search.
  const { matches, widened } = useMemo(() => {
    const choices = areas.all.slice(within?.index, within?.end).filter((area) => area.level === level);
    const here = searchAreas(choices, query);
    return here.length > 0
      ? { matches: here, widened: false }
      : { matches: searchAreas(areas.all, query), widened: true };
  }, [areas, level, within, query]);

  const tick = <Icon glyph={CheckIcon} color="accent" />;
  const describe = (area: Area): string => {
    // Two neighbours can share an English name, and then only the Thai tells them apart.
    const otherName = language === 'th' ? area.nameEn : area.nameTh;
    const parent = areas.byId(area.parentId);
    return parent ? `${otherName} · ${formatAreaPath(areas, parent, language)}` : otherName;
  };

  return (
    <Overlay label={t(`filter.level.${level}`)} onClose={onClose}>
      <SafeAreaProvider>
        <Screen ownScroll title={t(`filter.level.${level}`)} onBack={onClose}>
          <View style={styles.body}>
            <SearchField
              label={t('filter.search')}
              value={query}
              onChangeText={setQuery}
              // On a phone the keyboard would cover the list, which is often short enough to pick from.
              autoFocus={isWide}
              onSubmitEditing={() => searching && matches.length === 1 && onChoose(matches[0])}
            />
            {widened && matches.length > 0 && <Text variant="note">{t('filter.elsewhere')}</Text>}
            {matches.length === 0 ? (
              <EmptyState
                glyph={MagnifyingGlassIcon}
                title={t('filter.noMatch')}
                detail={t('filter.noMatchHint')}
              />
            ) : (
              <Card flush style={styles.list}>
                <FlatList
                  // A new search starts at the top.
                  key={query}
                  data={matches}
                  keyboardShouldPersistTaps="handled"
                  ItemSeparatorComponent={Hairline}
                  ListHeaderComponent={
                    searching ? null : (
                      <>
                        <ListRow
                          title={t(`filter.any.${level}`)}
                          trailing={!chosen && tick}
                          onPress={() => onChoose(within)}
                        />
                        <Hairline />
                      </>
                    )
                  }
                  renderItem={({ item }) => (
                    <ListRow
                      title={areaTitle(item, language)}
                      detail={describe(item)}
                      trailing={item === chosen && tick}
                      onPress={() => onChoose(item)}
                    />
                  )}
                />
              </Card>
            )}
          </View>
        </Screen>
      </SafeAreaProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, padding: space.gutter, paddingTop: space.xs },
  list: { flexShrink: 1 },
});
