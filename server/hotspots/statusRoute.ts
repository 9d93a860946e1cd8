import { statusSchema, type Status } from '@faodoi/core/contract/status';
import { MAX_DAYS, SATELLITES } from '@faodoi/core/hotspots/model';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import type { HotspotSource } from './hotspotsRoute';
import { freshnessOf } from './states';

interface StatusSource extends HotspotSource {
  settings: Pick<Settings, 'SUPPORT_CONTACT' | 'NOTICE_TH' | 'NOTICE_EN'>;
}

export const statusRoute: FastifyPluginAsyncZod<StatusSource> = async (
  app,
  { latest, bundle, now, settings },
) => {
  // A notice written in one language is still shown to everyone.
  const th = settings.NOTICE_TH ?? settings.NOTICE_EN;
  const notice = th ? { th, en: settings.NOTICE_EN ?? th } : null;

  app.get(
    '/status',
    {
      config: { access: 'public' },
      schema: {
        summary: "The server's time, each satellite's freshness over the week, and the area bundle",
        response: { 200: statusSchema },
      },
    },
    async (_request, reply): Promise<Status> => {
      const snapshot = await latest();
      const time = now();
      reply.header('cache-control', 'no-store');
      return {
        time: new Date(time).toISOString(),
        satellites: SATELLITES.map((satellite) => ({
          ...freshnessOf(snapshot, satellite, MAX_DAYS, time),
          lastPollAt: snapshot.satellites[satellite].feed.polled_at?.toISOString() ?? null,
        })),
        areas: { hash: bundle.hash, path: bundle.path },
        supportContact: settings.SUPPORT_CONTACT ?? null,
        notice,
      };
    },
  );
};
