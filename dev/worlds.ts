// What dev hands the server. The two worlds share no database, so a replayed fire never passes for a live
// one, and a real fire never gets a made-up place.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { openSession } from '../server/accounts/sessions';
import { DEFAULT_AREAS_FILE, type Environment } from '../server/settings';
import { StartError } from '../server/StartError';
import { areaBundle, REAL_BOUNDARIES } from './areas';
import { seedConversations } from './conversations';
import { ensureDatabase } from './database';
import { demoDetections, resetDetections } from './firms/replay';
import { startFirmsStandIn } from './firms/standIn';
import { seedLogins } from './logins';
import { startOperator } from './operator';
import { DEV_WORK_DIR, realData } from './paths';

interface World {
  env: Environment;
  /** Adds what needs a running server, and returns the lines to show in the terminal. */
  populate(app: FastifyInstance, url: string): Promise<string[]>;
}

export async function demoWorld(): Promise<World> {
  const databaseUrl = await ensureDatabase('faodoi_dev');
  console.log('Preparing the demo data…');
  const boundaries = realData(REAL_BOUNDARIES) ? 'real' : 'stand-in';
  const { detections, areReal } = await demoDetections(Date.now());
  const firms = await startFirmsStandIn({ detections });
  await resetDetections(databaseUrl);
  return {
    env: {
      ...firms.env,
      DATABASE_URL: databaseUrl,
      AREAS_FILE: await areaBundle(boundaries),
      PHOTO_DIR: join(DEV_WORK_DIR, 'photos'),
      NOTICE_TH: 'ข้อมูลสาธิต',
      NOTICE_EN: 'Demo data',
    },
    async populate(app, url) {
      const { operator, crews } = await seedLogins(app.db, app.now());
      await seedConversations(app, { operator, crews });
      startOperator(url, {
        userId: operator.userId,
        token: await openSession(app.db, operator.userId, app.now()),
      });
      return [
        `Demo data: ${areReal ? 'the peak week of April 2026, replayed' : 'made-up detections'}, on ${boundaries} boundaries`,
        `Operator: ${operator.username}, password ${operator.password}`,
        `Crews: ${crews.map(({ username }) => username).join(', ')}, with the same password`,
      ];
    },
  };
}

async function officialAreas(): Promise<string> {
  const built = process.env.AREAS_FILE?.trim() || DEFAULT_AREAS_FILE;
  if (existsSync(built)) return built;
  if (realData(REAL_BOUNDARIES)) return areaBundle('real');
  throw new StartError(
    'Live FIRMS data needs the official boundaries. Run `npm run areas -- FILE`, or unset FIRMS_MAP_KEY.',
  );
}

export async function liveWorld(): Promise<World> {
  const database = 'faodoi_dev_live';
  return {
    env: {
      AREAS_FILE: await officialAreas(),
      DATABASE_URL: await ensureDatabase(database),
      PHOTO_DIR: join(DEV_WORK_DIR, 'live-photos'),
    },
    populate: async () => [`Live FIRMS data, in the database ${database}. It has no test logins.`],
  };
}
