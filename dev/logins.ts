// Puts the test logins into the dev database.
import { MINUTE } from '@faodoi/core/time/units';
import { createUser, findByUsername } from '../server/accounts/users';
import type { Database } from '../server/db/connection';
import { CREWS, OPERATOR, type TestLogin } from './testLogins';

export type Login = TestLogin & { userId: string };

/** A report's id is unique per user, so every crew's seeded report can have this one. */
const SEEDED_REPORT_ID = '00000000-0000-4000-8000-000000000001';

async function seedLogin(db: Database, login: TestLogin, now: number): Promise<Login> {
  const user = (await findByUsername(db, login.username)) ?? (await createUser(db, login, now));
  if (login.role === 'member' && login.position) {
    const { lat, lon, minutesAgo } = login.position;
    const time = new Date(now - minutesAgo * MINUTE);
    const times = { captured_at: time, received_at: time };
    await db
      .insertInto('location_reports')
      .values({ user_id: user.id, id: SEEDED_REPORT_ID, lat, lon, accuracy_m: 12, reason: 'login', ...times })
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(times))
      .execute();
  }
  return { ...login, userId: user.id };
}

/** Adds those that are missing, leaves the others as they are, and gives the seeded positions their age again. */
export async function seedLogins(db: Database, now: number): Promise<{ operator: Login; crews: Login[] }> {
  return {
    operator: await seedLogin(db, OPERATOR, now),
    crews: await Promise.all(CREWS.map((login) => seedLogin(db, login, now))),
  };
}
