import { expect, test } from 'vitest';
import { threadRows } from '../../../state/chat/threadRows';

const inBangkok = (time: string) => new Date(`2026-03-${time}+07:00`).toISOString();

function rowsOf(lines: [sender: string, time: string][], more = {}) {
  const messages = lines.map(([sender, time], index) => ({
    id: `id-${index}`,
    seq: index + 1,
    clientId: `client-${index}`,
    senderUserId: sender,
    senderName: sender,
    senderRole: sender === 'crew' ? 'member' : 'control',
    createdAt: inBangkok(time),
    writtenAt: inBangkok(time),
  }));
  const reader = { userId: 'crew', role: 'member' };
  return threadRows({
    messages,
    reader,
    outbox: [],
    unreadAfter: null,
    now: 0,
    ...more,
  });
}

test('a day starts at midnight in Bangkok, not in UTC', () => {
  const rows = rowsOf(['10T06:59', '10T07:01', '10T23:59', '11T00:00'].map((time) => ['crew', time]));
  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, false, true]);
});

test('messages of one minute share a status line, unless only some were read', () => {
  const marks = { controlReadSeq: 2 };
  expect(rowsOf(Array(3).fill(['crew', '10T08:00']), { marks })).toMatchObject([
    { read: true, showsStatus: false },
    { read: true, showsStatus: true },
    { read: false, showsStatus: true },
  ]);
});

test('an operator sees a colleague on their own side, by name', () => {
  const lines = ['crew', 'day desk', 'night desk'].map((sender) => [sender, '10T08:00']);
  expect(rowsOf(lines, { reader: { userId: 'day desk', role: 'control' } })).toMatchObject([
    { ours: false, operatorName: null },
    { ours: true, operatorName: null },
    { ours: true, operatorName: 'night desk', startsGroup: true },
  ]);
});

test('the unread line stands above the other side’s first unread message', () => {
  const lines = ['desk', 'crew', 'desk', 'desk'].map((sender) => [sender, '10T08:00']);
  expect(rowsOf(lines, { unreadAfter: 1 }).map(({ startsUnread }) => startsUnread)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('a message keeps its row when it is acked', () => {
  const [unsent] = rowsOf([], { outbox: [{ clientId: 'client-0' }] });
  expect(rowsOf([['crew', '10T08:00']])[0].id).toBe(unsent.id);
});
