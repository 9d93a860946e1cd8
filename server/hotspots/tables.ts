import type { Confidence, DayNight, Satellite } from '@faodoi/core/hotspots/model';
import type { Generated, Selectable } from 'kysely';

/** How our copy of one satellite's detections stands against FIRMS. */
interface FeedsTable {
  satellite: Satellite;
  /** New whenever its detections change. */
  revision: Generated<string>;
  /** The last good answer. Every date from `covered_from` up to it has been fetched. */
  polled_at: Date | null;
  covered_from: Date | null;
  /** When the whole week was last fetched. */
  swept_at: Date | null;
  /** The start of FIRMS's `max_date`: the last UTC date with data anywhere on Earth. */
  last_data_day: Date | null;
  availability_read_at: Date | null;
  failures: Generated<number>;
  next_poll_at: Date | null;
}

interface DetectionsTable {
  satellite: Satellite;
  acquired_at: Date;
  lat: number;
  lon: number;
  confidence: Confidence;
  day_night: DayNight;
  bright_ti4: number;
  bright_ti5: number;
  frp: number;
  scan: number;
  track: number;
  /** An RT or URT row, which FIRMS will replace. */
  is_early: boolean;
  /** The last clean answer for its date lacked it. */
  was_absent: Generated<boolean>;
}

export interface HotspotTables {
  feeds: FeedsTable;
  detections: DetectionsTable;
}

export type Feed = Selectable<FeedsTable>;
