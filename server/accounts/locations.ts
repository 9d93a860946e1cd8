// Storing and reading location reports. Every stored time is the server's, since control sends crews by their age.
import type { LocationReport, LocationsQuery, NewLocation } from '@faodoi/core/contract/accounts';
import { MINUTE } from '@faodoi/core/time/units';
import { publish } from '../db/bus';
import type { Database } from '../db/connection';
import { Refusal } from '../http/Refusal';
import type { LocationRow } from './tables';

const CLOCK_TOLERANCE_MS = MINUTE;

export function toLocationReport(row: LocationRow): LocationReport {
  return {
    id: row.id,
    userId: row.user_id,
    lat: row.lat,
    lon: row.lon,
    accuracyM: row.accuracy_m,
    reason: row.reason,
    capturedAt: row.captured_at.toISOString(),
    receivedAt: row.received_at.toISOString(),
  };
}

export function toLocationRow(userId: string, report: NewLocation, now: number): LocationRow {
  const age = report.ageMs ?? now - Date.parse(report.capturedAt);
  // A clock that runs ahead hides the true age, and calling it "now" could make an old position look new.
  if (age < -CLOCK_TOLERANCE_MS) throw new Refusal('clock_ahead');
  return {
    user_id: userId,
    id: report.id,
    lat: report.lat,
    lon: report.lon,
    accuracy_m: report.accuracyM,
    reason: report.reason,
    captured_at: new Date(now - Math.max(age, 0)),
    received_at: new Date(now),
  };
}

/** A report that is sent again gets back what was stored the first time. */
export async function storeLocation(
  db: Database,
  userId: string,
  report: NewLocation,
  now: number,
): Promise<LocationReport> {
  const stored = await db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('location_consent', '=', true)
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('consent_required'));
    await publish(transaction, 'team', userId);
    return transaction
      .insertInto('location_reports')
      .values(toLocationRow(userId, report, now))
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet({ id: report.id }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return toLocationReport(stored);
}

/** The newest report of each of these users who has one, by user id. */
export async function lastLocations(db: Database, userIds: string[]): Promise<Map<string, LocationReport>> {
  const rows = await db
    .selectFrom('last_locations')
    .selectAll()
    .where((row) => row('user_id', '=', row.fn.any(row.val(userIds))))
    .execute();
  return new Map(rows.map((row) => [row.user_id, toLocationReport(row)]));
}

export async function listLocations(
  db: Database,
  { userId, before, limit }: LocationsQuery,
): Promise<LocationReport[]> {
  const missing = (): Refusal => new Refusal('not_found');
  await db
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ id: userId, active: true }))
    .executeTakeFirstOrThrow(missing);

  let reports = db.selectFrom('location_reports').selectAll().where('user_id', '=', userId);
  if (before) {
    const last = await reports.where('id', '=', before).executeTakeFirstOrThrow(missing);
    reports = reports.where((row) =>
      row(row.refTuple('captured_at', 'id'), '<', row.tuple(last.captured_at, last.id)),
    );
  }
  const rows = await reports.orderBy('captured_at', 'desc').orderBy('id', 'desc').limit(limit).execute();
  return rows.map(toLocationReport);
}
