// Profiles and location reports as they travel. What people type is in accountInputs.ts.
import { z } from 'zod';
import { DAY } from '../time/units';

export const ACCOUNT_ERRORS = {
  clock_ahead: 400,
  wrong_credentials: 401,
  account_disabled: 403,
  deletion_pending: 403,
  consent_required: 403,
  username_taken: 409,
  too_many_attempts: 429,
} as const;

export const DAYS_UNTIL_PURGE = 7;

export const roleSchema = z.enum(['member', 'control']);
export type Role = z.infer<typeof roleSchema>;

export const locationReportSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).nullable(),
  reason: z.enum(['login', 'manual']),
  capturedAt: z.iso.datetime(),
  receivedAt: z.iso.datetime(),
});
export type LocationReport = z.infer<typeof locationReportSchema>;

export const newLocationSchema = locationReportSchema.omit({ userId: true, receivedAt: true }).extend({
  capturedAt: z.iso.datetime({ offset: true }).refine((time) => Date.parse(time) >= 0, 'must be after 1970'),
  ageMs: z
    .int()
    .min(0)
    .max(30 * DAY)
    .optional()
    .describe('How old the fix is when it is sent. With it, the device’s clock plays no part'),
});
export type NewLocation = z.infer<typeof newLocationSchema>;

export const locationsQuerySchema = z.object({
  userId: z.uuid(),
  before: z.uuid().optional().describe('The id of the last report of the page before'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type LocationsQuery = z.infer<typeof locationsQuerySchema>;
export const locationsSchema = z.object({ locations: z.array(locationReportSchema) });

export const profileSchema = z.object({
  userId: z.uuid(),
  username: z.string(),
  role: roleSchema,
  fullName: z.string(),
  unit: z.string(),
  phone: z.string(),
  locationConsent: z.boolean(),
  lastLocation: locationReportSchema.nullable(),
  deletionRequestedAt: z.iso.datetime().nullable(),
  deletionDueAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Profile = z.infer<typeof profileSchema>;

export const signInSchema = z.object({ token: z.string(), profile: profileSchema });
export type SignIn = z.infer<typeof signInSchema>;
