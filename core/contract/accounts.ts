import { z } from 'zod';

export const ACCOUNT_ERRORS = {} as const;

export const roleSchema = z.enum(['member', 'control']);
export type Role = z.infer<typeof roleSchema>;
