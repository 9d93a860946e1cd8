import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table feeds (
      satellite text primary key,
      revision uuid not null default gen_random_uuid(),
      polled_at timestamptz,
      covered_from timestamptz,
      swept_at timestamptz,
      last_data_day timestamptz,
      availability_read_at timestamptz,
      failures integer not null default 0,
      next_poll_at timestamptz
    );
    insert into feeds (satellite) values ('SNPP'), ('NOAA20'), ('NOAA21');

    create table detections (
      satellite text not null,
      acquired_at timestamptz not null,
      lat double precision not null,
      lon double precision not null,
      confidence text not null check (confidence in ('l', 'n', 'h')),
      day_night text not null check (day_night in ('D', 'N')),
      bright_ti4 double precision not null,
      bright_ti5 double precision not null,
      frp double precision not null,
      scan double precision not null,
      track double precision not null,
      is_early boolean not null,
      was_absent boolean not null default false,
      primary key (satellite, acquired_at, lat, lon)
    );
  `.execute(db);
}
