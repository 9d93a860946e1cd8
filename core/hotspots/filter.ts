// The filter as it is stored on the device. A damaged field falls back alone, and the rest are kept.
import { z } from 'zod';
import { MAX_DAYS, SATELLITES } from './model';

export const filterSchema = z.object({
  satellite: z.enum([...SATELLITES, 'ALL']).catch('ALL'),
  dayNight: z.enum(['D', 'N', 'BOTH']).catch('BOTH'),
  days: z.int().min(1).max(MAX_DAYS).catch(1),
  areaId: z.string().nullable().catch(null),
  baseMap: z.enum(['street', 'satellite']).catch('street'),
});

export type FilterState = z.infer<typeof filterSchema>;
export type BaseMap = FilterState['baseMap'];

export const DEFAULT_FILTER: FilterState = filterSchema.parse({});
