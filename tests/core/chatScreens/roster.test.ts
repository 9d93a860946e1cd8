import { expect, test } from 'vitest';
import { nearestCrews, roster } from '../../../state/team/roster';

const at = (time: string) => `2026-03-10T${time}:00.000Z`;

function team(entries: Record<string, object>) {
  const each = (make: (id: string) => object) =>
    Object.fromEntries(Object.entries(entries).map(([id, fields]) => [id, { ...make(id), ...fields }]));
  return {
    crews: each((id) => ({
      threadId: id,
      fullName: id,
      unit: 'Station',
      phone: '0800000000',
      lastLocation: null,
    })),
    threads: each((id) => ({ id })),
  };
}

test('the longest wait comes first, then unseen orders, then the latest to talk, then names', () => {
  const crews = team({
    quiet: {},
    Idle: {},
    earlier: { lastMessageAt: at('01:00') },
    later: { lastMessageAt: at('05:00') },
    ordered: { unseenSince: at('00:10') },
    asked: { waitingSince: at('04:00') },
    askedFirst: { waitingSince: at('03:00'), unseenSince: at('02:00') },
  });
  expect(roster(crews, '')).toEqual([
    ...[{ group: 'waiting', count: 2 }, 'askedFirst', 'asked'],
    ...[{ group: 'unseen', count: 1 }, 'ordered'],
    ...[{ group: 'others', count: 4 }, 'later', 'earlier', 'Idle', 'quiet'],
  ]);
});

test.each([
  'แมแจม',
  'เเม่เเจ่ม',
  ' DOI inthanon ',
  'doiinthanon',
  'inthanon แม่แจ่ม',
  '๐๘๑-๒๓๔',
  '+66 81 234 5678',
])('a search for "%s" finds the crew', (query) => {
  const crews = team({
    other: {},
    wanted: { fullName: 'ชุดแม่แจ่ม', unit: 'Doi Inthanon', phone: '0812345678' },
  });
  expect(roster(crews, query)).toEqual([{ group: 'crews', count: 1 }, 'wanted']);
});

test('a crew with no position is offered last, not left out', () => {
  const { crews } = team({
    adrift: {},
    far: { lastLocation: { lat: 19, lon: 99 } },
    near: { lastLocation: { lat: 18.1, lon: 99 } },
  });
  expect(nearestCrews(crews, { lat: 18, lon: 99 }, '').map(({ fullName }) => fullName)).toEqual([
    'near',
    'far',
    'adrift',
  ]);
});
