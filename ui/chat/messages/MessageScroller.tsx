// The list is drawn upside down, so it opens at the newest row, stays there when the keyboard rises, and takes
// older pages at its far end, where they move nothing.
import { useImperativeHandle, useMemo, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ThreadRow } from '../../../state/chat/threadRows';
import { space } from '../../../theme';
import { chatSize } from '../../../theme/chat';

export interface ScrollerHandle {
  showNewest(): void;
}

export interface MessageScrollerProps {
  ref: Ref<ScrollerHandle>;
  label: string;
  /** Oldest first. */
  rows: ThreadRow[];
  renderRow(row: ThreadRow): ReactElement;
  /** Drawn above the oldest row. */
  top: ReactElement | null;
  onNearTop(): void;
  onAtNewest(atNewest: boolean): void;
}

const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: chatSize.nearNewest };

export function MessageScroller({
  ref,
  label,
  rows,
  renderRow,
  top,
  onNearTop,
  onAtNewest,
}: MessageScrollerProps): ReactNode {
  const list = useRef<FlatList<ThreadRow>>(null);
  const newestFirst = useMemo(() => rows.slice().reverse(), [rows]);
  useImperativeHandle(ref, () => ({ showNewest: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={top}
      initialNumToRender={15}
      windowSize={7}
      maintainVisibleContentPosition={HOLD_PLACE}
      onEndReached={onNearTop}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => onAtNewest(nativeEvent.contentOffset.y <= chatSize.nearNewest)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.sm } });
