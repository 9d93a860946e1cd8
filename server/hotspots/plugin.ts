// FIRMS → PostgreSQL → memory → the public routes of the map.
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createFirmsClient } from '../firms/client';
import { makePollDue, pollFirms } from '../firms/poll';
import { areaBundleRoute, readAreaBundle } from './areaBundle';
import { hotspotsRoute } from './hotspotsRoute';
import { openMirror } from './mirror';
import { statusRoute } from './statusRoute';

export const hotspots: FastifyPluginAsyncZod = async (app) => {
  const { db, now, log, settings } = app;
  const bundle = await readAreaBundle(settings.AREAS_FILE);
  const source = { bundle, now, latest: await openMirror(app, bundle.areas) };
  await app.register(hotspotsRoute, source);
  await app.register(statusRoute, { ...source, settings });
  await app.register(areaBundleRoute, { bundle });

  // A restart often comes with a corrected key, which should not wait out the backoff.
  await makePollDue(db);
  await app.jobs.add({
    name: 'poll-firms',
    cron: '* * * * *',
    limitSeconds: 240,
    run: (stopping) => pollFirms({ db, now, log, firms: createFirmsClient(settings, stopping) }),
  });
};
