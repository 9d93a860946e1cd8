// `GET /status`: what the app needs to know about the server, apart from the hotspots themselves.
import { z } from 'zod';
import { freshnessSchema } from './hotspots';

export const statusSchema = z.object({
  time: z.iso.datetime().describe("The server's clock, by which ages are counted"),
  satellites: z.array(
    freshnessSchema.extend({ lastPollAt: z.iso.datetime().nullable().describe('The last good poll') }),
  ),
  areas: z.object({ hash: z.string(), path: z.string().describe('Where this server serves the bundle') }),
  supportContact: z.string().nullable(),
  notice: z.object({ th: z.string(), en: z.string() }).nullable().describe('For the top of the map'),
});

export type Status = z.infer<typeof statusSchema>;
