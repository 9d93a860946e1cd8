import type { LocationReport, Role } from '@faodoi/core/contract/accounts';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  username: string;
  password_hash: string;
  role: Role;
  full_name: string;
  unit: string;
  phone: string;
  location_consent: boolean;
  disabled_at: Date | null;
  deletion_requested_at: Date | null;
  deletion_due_at: Date | null;
  /** Neither disabled nor waiting for deletion. Anyone else has no access and is hidden from control. */
  active: GeneratedAlways<boolean>;
  created_at: Date;
  updated_at: Date;
}

export type UserRow = Selectable<UsersTable>;

export interface LocationRow {
  user_id: string;
  id: string;
  lat: number;
  lon: number;
  accuracy_m: number | null;
  reason: LocationReport['reason'];
  /** By the server's clock. */
  captured_at: Date;
  received_at: Date;
}

export interface AccountTables {
  users: UsersTable;
  sessions: { token_hash: string; user_id: string; last_used_at: Date };
  location_reports: LocationRow;
  /** A view: each user's newest report. */
  last_locations: LocationRow;
  attempts: { subject: string; address: string; count: number; expires_at: Date };
}
