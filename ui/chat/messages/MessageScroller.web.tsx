// The browser measures a reversed column from its bottom, so it opens at the newest row and older pages move
// nothing. The rows inside stay in reading order, for selection, find-in-page and screen readers.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { space } from '../../../theme';
import { chatSize } from '../../../theme/chat';
import type { MessageScrollerProps } from './MessageScroller';

const SCROLLER: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  // The browser's own anchoring would hold on to the top row, and so follow each older page to its start.
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  scrollbarWidth: 'thin',
};
const CONTENT: CSSProperties = { flex: 'none', paddingBottom: space.sm };

const bottomOf = (element: Element): number => element.getBoundingClientRect().bottom;

export function MessageScroller({
  ref,
  label,
  rows,
  renderRow,
  top,
  onNearTop,
  onAtNewest,
}: MessageScrollerProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ showNewest: () => element.current?.scrollTo({ top: 0 }) }));

  const report = useEffectEvent((atNewest: boolean, nearTop: boolean) => {
    onAtNewest(atNewest);
    if (nearTop) onNearTop();
  });

  useEffect(() => {
    const scroller = element.current!;
    const content = scroller.firstElementChild!;
    const heightUnder = (row: Element): number => bottomOf(content) - bottomOf(row);
    const isAtNewest = (): boolean => -scroller.scrollTop <= chatSize.nearNewest;
    let held: { row: Element; under: number } | undefined;

    function look(): void {
      const { scrollTop, scrollHeight, clientHeight } = scroller;
      if (clientHeight === 0) return;
      const middle = bottomOf(scroller) - clientHeight / 2;
      const row = isAtNewest() ? undefined : [...content.children].find((child) => bottomOf(child) > middle);
      held = row && { row, under: heightUnder(row) };
      report(isAtNewest(), scrollHeight + scrollTop < 2 * clientHeight);
    }

    // A message that arrives below must not push up the one being read.
    const resizing = new ResizeObserver(() => {
      const grown = held?.row.isConnected && !isAtNewest() ? heightUnder(held.row) - held.under : 0;
      if (Math.abs(grown) >= 1) scroller.scrollTop -= grown;
      look();
    });
    resizing.observe(content);
    scroller.addEventListener('scroll', look);
    return () => {
      resizing.disconnect();
      scroller.removeEventListener('scroll', look);
    };
  }, []);

  return (
    <div ref={element} role="log" aria-label={label} tabIndex={0} style={SCROLLER}>
      <div style={CONTENT}>
        {top}
        {rows.map((row) => (
          <div key={row.id}>{renderRow(row)}</div>
        ))}
      </div>
    </div>
  );
}
