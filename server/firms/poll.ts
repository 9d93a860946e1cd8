// Keeps our copy of the north in step with FIRMS. One satellite's failure never holds up another.
import { bboxContains, NORTH_BBOX } from '@faodoi/core/coordinates/geometry';
import { FIRMS_SOURCES, SATELLITES, type Satellite } from '@faodoi/core/hotspots/model';
import { DAY, type Clock } from '@faodoi/core/time/units';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type UpdateObject } from 'kysely';
import { publish } from '../db/bus';
import type { Database } from '../db/connection';
import type { Feed, HotspotTables } from '../hotspots/tables';
import type { DateSpan, FirmsClient } from './client';
import { mergeAnswer } from './merge';
import { coverStart, isDue, nextPollAt, oldestDay, planPoll } from './schedule';
import { FirmsError, type Table } from './table';

export interface Poller {
  db: Database;
  firms: FirmsClient;
  now: Clock;
  log: FastifyBaseLogger;
}

async function updateFeed(
  db: Database,
  satellite: Satellite,
  change: UpdateObject<HotspotTables, 'feeds'>,
): Promise<void> {
  await db.updateTable('feeds').set(change).where('satellite', '=', satellite).execute();
}

/** Why an answer cannot vouch for its dates, although the rows that it has are kept. */
function flawOf({ rows, badRows, isCutOff }: Table<unknown>): string | undefined {
  if (isCutOff) return 'The answer is cut off';
  return badRows > rows.length ? 'Most rows of the answer cannot be read' : undefined;
}

async function fetchSpan(
  { db, firms, log }: Poller,
  feed: Feed,
  span: DateSpan,
  askedAt: number,
): Promise<void> {
  const { satellite } = feed;
  const answer = await firms.detections(satellite, span);
  const { badRows } = answer;
  if (badRows > 0) log.warn({ satellite, badRows }, 'skipped bad FIRMS rows');
  const flaw = flawOf(answer);
  const rows = answer.rows.filter(
    (row) => row.time >= span.from && row.time < span.from + span.days * DAY && bboxContains(NORTH_BBOX, row),
  );

  await db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('feeds')
      .select('satellite')
      .where('satellite', '=', satellite)
      .forUpdate()
      .execute();
    if (await mergeAnswer(transaction, satellite, rows, !flaw && badRows === 0))
      await updateFeed(transaction, satellite, { revision: sql`gen_random_uuid()` });
    if (!flaw)
      await updateFeed(transaction, satellite, {
        polled_at: new Date(askedAt),
        covered_from: new Date(coverStart(feed, span.from)),
      });
    await publish(transaction, 'hotspots', '');
  });
  if (flaw) throw new FirmsError(flaw);
}

async function pollSatellite(poller: Poller, feed: Feed): Promise<void> {
  const { db, now, log } = poller;
  const { satellite } = feed;
  const startedAt = now();
  const { spans, isSweep } = planPoll(feed, startedAt);
  let failures = 0;
  try {
    for (const span of spans) await fetchSpan(poller, feed, span, startedAt);
    if (isSweep) await updateFeed(db, satellite, { swept_at: new Date(startedAt) });
  } catch (err) {
    failures = feed.failures + 1;
    log.warn({ err, satellite, failures }, 'could not poll FIRMS');
  }
  await updateFeed(db, satellite, { failures, next_poll_at: nextPollAt(startedAt, failures) });
}

async function readAvailability({ db, firms, now, log }: Poller): Promise<void> {
  try {
    const lastDays = await firms.availability();
    for (const satellite of SATELLITES) {
      const lastDay = lastDays.get(FIRMS_SOURCES[satellite]);
      if (lastDay === undefined) continue;
      await updateFeed(db, satellite, {
        last_data_day: new Date(lastDay),
        availability_read_at: new Date(now()),
      });
    }
    await publish(db, 'hotspots', '');
  } catch (err) {
    log.warn({ err }, "could not read FIRMS's data availability");
  }
}

async function prune({ db, now }: Poller): Promise<void> {
  const { numAffectedRows } = await sql`
    with pruned as (
      delete from detections
      where satellite = any(${SATELLITES}) and acquired_at < ${new Date(oldestDay(now()))}
      returning satellite
    )
    update feeds set revision = gen_random_uuid() where satellite in (select satellite from pruned)
  `.execute(db);
  if (numAffectedRows) await publish(db, 'hotspots', '');
}

/** Polls the satellites that are due, and drops the detections that no window can show any more. */
export async function pollFirms(poller: Poller): Promise<void> {
  const { db, now } = poller;
  const feeds = await db.selectFrom('feeds').selectAll().execute();
  const due = feeds.filter((feed) => isDue(feed, now()));
  if (due.length === 0) return;
  await Promise.all([readAvailability(poller), ...due.map((feed) => pollSatellite(poller, feed))]);
  await prune(poller);
}

/** Lets the next run poll every satellite, whatever the schedule said. */
export async function makePollDue(db: Database): Promise<void> {
  await db.updateTable('feeds').set({ next_poll_at: null }).execute();
}
