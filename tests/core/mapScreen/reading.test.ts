// When a zero is a zero, and what the banner says when it is not.
import { roundOf, roundStart } from '@faodoi/core/hotspots/rounds';
import { MINUTE } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { mapNews } from '../../../ui/map/controls/mapNews';
import { bangkok } from '../support/detections';
import { english } from '../support/wording';
import { createWorld, FIRES, IN_PAI, NOW } from './world';

const EMPTY = 'No hotspots for this area and period';
const UNAVAILABLE = 'Hotspot data unavailable, try again later';
const MORNING = roundOf(bangkok('2026-03-10 02:00'));
const lacking = (...rounds: number[]) => ({
  freshness: { missingRounds: rounds.map((round) => new Date(roundStart(round)).toISOString()) },
});
const inState = (state: string, silentSince: string | null = null) => ({ freshness: { state, silentSince } });

async function read(query: object, replies: object, circumstances: object = {}) {
  const world = createWorld();
  await world.load(query, replies);
  const reading = await world.read(circumstances);
  return { ...reading, news: mapNews(reading, english) };
}

test('a day with no fire says so, although S-NPP has ended', async () => {
  const { news, count, rounds } = await read({}, { SNPP: inState('ended', '2026-02-02') });
  expect([news, count]).toEqual([{ kind: 'clear', text: EMPTY, detail: null }, 0]);
  expect(rounds.map((round) => [round.coverage, round.count])).toEqual([
    ['complete', 0],
    ['complete', 0],
    ['upcoming', null],
  ]);
});

test.each([
  [
    { satellite: 'SNPP' },
    { SNPP: inState('ended', '2026-02-02') },
    {},
    'S-NPP has sent nothing since 2 Feb 2026',
  ],
  [{}, { NOAA20: inState('silent', '2026-03-07') }, {}, 'NOAA-20 has sent nothing since 7 Mar 2026'],
  [{}, { NOAA20: inState('unconfirmed') }, {}, 'NOAA-20 data could not be confirmed as current'],
  [{}, { NOAA21: 'timeout' }, {}, 'NOAA-21 data is unavailable'],
  [{}, { all: inState('unavailable') }, {}, UNAVAILABLE],
  [{}, { all: 'rate_limited' }, {}, UNAVAILABLE],
  [{}, {}, { online: false }, 'Internet required'],
  [{}, {}, { now: NOW + 30 * MINUTE }, undefined],
  [{ satellite: 'SNPP' }, { SNPP: lacking(MORNING - 1, MORNING) }, {}, undefined],
])('no rows are no proof for %j with %j and %j', async (query, replies, circumstances, text) => {
  const { news, count, isClear, rounds } = await read(query, replies, circumstances);
  expect([news?.text, count, isClear]).toEqual([text, null, false]);
  expect(rounds.filter((round) => round.count !== null)).toEqual([]);
});

test('a zero is given with the round it lacks and the fire just outside', async () => {
  const { news } = await read({ areaId: 'TH5016' }, { all: { rows: [IN_PAI] }, SNPP: lacking(MORNING) });
  expect(news).toMatchObject({
    text: EMPTY,
    detail: '1 within 5 km outside this area\nNo data from S-NPP for 1 round',
  });
});

test('hiding every dot, or choosing a quiet round, is not "No hotspots"', async () => {
  for (const lens of [
    { round: null, hidden: ['Medium'] },
    { round: MORNING - 1, hidden: [] },
  ]) {
    expect(await read({}, { all: { rows: FIRES } }, { lens })).toMatchObject({ count: 0, news: null });
  }
});

test('the night filter leaves afternoons out of the chart, instead of drawing them as zero', async () => {
  const { rounds } = await read({ dayNight: 'N' }, { all: { rows: FIRES } });
  expect(rounds).toMatchObject([{ round: MORNING, count: 2 }]);
});

test('a round that has left the period hides nothing', async () => {
  const lens = { round: MORNING - 20, hidden: [] };
  expect(await read({}, { all: { rows: FIRES } }, { lens })).toMatchObject({
    lens: { round: null },
    count: 2,
  });
});
