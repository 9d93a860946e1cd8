import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      username text not null unique,
      password_hash text not null,
      role text not null check (role in ('member', 'control')),
      full_name text not null,
      unit text not null,
      phone text not null,
      location_consent boolean not null,
      disabled_at timestamptz,
      deletion_requested_at timestamptz,
      deletion_due_at timestamptz,
      active boolean not null generated always as (disabled_at is null and deletion_requested_at is null) stored,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      check ((deletion_requested_at is null) = (deletion_due_at is null))
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table location_reports (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      lat double precision not null check (lat between -90 and 90),
      lon double precision not null check (lon between -180 and 180),
      accuracy_m double precision,
      reason text not null check (reason in ('login', 'manual')),
      captured_at timestamptz not null,
      received_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on location_reports (user_id, captured_at desc, id desc);

    create view last_locations as
      select users.id as user_id, newest.*
      from users cross join lateral (
        select id, lat, lon, accuracy_m, reason, captured_at, received_at from location_reports
        where user_id = users.id order by captured_at desc, id desc limit 1
      ) as newest;

    create table attempts (
      subject text not null,
      address text not null,
      count integer not null,
      expires_at timestamptz not null,
      primary key (subject, address)
    );
  `.execute(db);
}
