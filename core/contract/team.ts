// The crews as control sees them.
import { z } from 'zod';
import { profileSchema } from './accounts';
import { threadSchema } from './chat';

export const crewSchema = profileSchema
  .pick({ userId: true, fullName: true, unit: true, phone: true, lastLocation: true })
  .extend({ threadId: z.uuid() });
export type Crew = z.infer<typeof crewSchema>;

export const teamMemberSchema = crewSchema.extend({ thread: threadSchema });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = z.object({ members: z.array(teamMemberSchema) });
