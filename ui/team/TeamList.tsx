import { formatCount } from '@faodoi/core/i18n/digits';
import { useGlobalSearchParams, useRouter } from 'expo-router';
import { use, useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useChatState } from '../../state/chat/hooks';
import { useWords } from '../../state/hooks';
import { roster, type RosterItem } from '../../state/team/roster';
import { size, space } from '../../theme';
import { DeskContext, useOpenThread } from '../chat/navigation';
import { ScreenHeader } from '../ScreenHeader';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { CrewRow } from './CrewRow';
import { NoCrews } from './NoCrews';
import { ShowTeamButton } from './ShowTeamButton';
import { TeamBanner } from './TeamBanner';

const isCrew = (item: RosterItem | undefined): item is string => typeof item === 'string';

export function TeamList(): ReactNode {
  const { t } = useWords();
  const router = useRouter();
  const openThread = useOpenThread();
  const { listBeside } = use(DeskContext);
  const { threadId: openId } = useGlobalSearchParams();

  const [query, setQuery] = useState('');
  // A burst of messages sorts the list once, and never holds up typing.
  const team = useDeferredValue(
    useChatState(useShallow(({ crews, threads, listed }) => ({ crews, threads, listed }))),
  );
  const items = useMemo(() => roster(team, query), [team, query]);

  function renderItem({ item, index }: ListRenderItemInfo<RosterItem>): ReactElement {
    if (!isCrew(item)) {
      return (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.group}>
          {t(`team.${item.group}`)} · {formatCount(item.count)}
        </Text>
      );
    }
    const edges = { first: !isCrew(items[index - 1]), last: !isCrew(items[index + 1]) };
    return <CrewRow {...edges} threadId={item} open={listBeside && item === openId} onOpen={openThread} />;
  }

  return (
    <View style={styles.column}>
      <ScreenHeader
        title={t('team.title')}
        onBack={() => router.dismissTo('/')}
        actions={<ShowTeamButton />}
      />
      <View style={styles.tools}>
        <SearchField label={t('team.search')} value={query} onChangeText={setQuery} />
        <TeamBanner />
      </View>
      <FlatList
        data={items}
        keyExtractor={(item) => (isCrew(item) ? item : item.group)}
        renderItem={renderItem}
        ListEmptyComponent={<NoCrews listed={team.listed} query={query} />}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  tools: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
  rows: { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.lg },
  group: { paddingHorizontal: space.sm, paddingTop: space.gutter, paddingBottom: space.sm },
});
