// Every setting the server reads, checked once at start. `.env.example` describes each.
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartError } from './StartError';
import { tileSettings } from './tiles/settings';

export const DEFAULT_AREAS_FILE = 'var/areas.json';

const path = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((value) => resolve(value));
const commaList = (item: z.ZodType<string, string>) =>
  z
    .string()
    .default('')
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string({ error: 'is required' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverSettings = databaseSettings.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10),
  FIRMS_MAP_KEY: z.string({ error: 'is required' }).regex(/^[\w-]+$/, 'must be letters and digits'),
  FIRMS_URL: webAddress.default('https://firms.modaps.eosdis.nasa.gov'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PHOTO_DIR: path('var/photos'),
  AREAS_FILE: path(DEFAULT_AREAS_FILE),
  SUPPORT_CONTACT: z.string().max(200).optional(),
  NOTICE_TH: z.string().max(200).optional(),
  NOTICE_EN: z.string().max(200).optional(),
  TRUSTED_PROXIES: commaList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], { error: 'must list IP addresses or CIDR ranges' }),
  ),
  ALLOWED_ORIGINS: commaList(webAddress.transform((address) => new URL(address).origin)),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug']))
    .default('info'),
  ...tileSettings,
});

export type Settings = z.output<typeof serverSettings>;
export type Environment = Record<string, string | undefined>;

/** Names each bad setting but never its value, which may be a secret. A blank value counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new StartError(`Check the settings (see .env.example). ${problems.join('; ')}`);
}
