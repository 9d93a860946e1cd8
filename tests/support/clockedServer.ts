// A hotspot server for one test, on a clock that the test moves.
import { onTestFinished } from 'vitest';
import { createFirmsClient } from '../../server/firms/client';
import { pollFirms } from '../../server/firms/poll';
import { caughtUp, createHotspotServer, type HotspotServerOptions } from './hotspotServer';

/** `2027-03-15 14:00` on Bangkok's clock. */
export const bangkok = (time: string) => Date.parse(`${time.replace(' ', 'T')}+07:00`);

export async function clockedServer(time: number, options?: HotspotServerOptions) {
  const clock = { time };
  const server = await createHotspotServer({ ...options, now: () => clock.time });
  onTestFinished(() => server.close());
  const { db, now, log, settings } = server.app;
  return {
    ...server,
    clock,
    /** What the job does each minute: it polls only the satellites that are due. */
    async runJob(timeoutMs?: number) {
      const firms = createFirmsClient(settings, new AbortController().signal, timeoutMs);
      await pollFirms({ db, now, log, firms });
      await caughtUp(server.app);
    },
  };
}
