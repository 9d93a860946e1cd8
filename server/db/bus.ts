// Hears the events that server processes send each other with PostgreSQL's NOTIFY.
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions, type Database } from './connection';

const CHANNELS = ['hotspots', 'sessions', 'team', 'chat'] as const;
export type Channel = (typeof CHANNELS)[number];

const RECONNECT_MS = 500;
const HEARTBEAT_MS = 10_000;

export interface Bus {
  subscribe(channel: Channel, listener: (payload: string) => unknown): void;
  /** Called when listening resumes. Whatever was sent meanwhile is lost, so subscribers must catch up. */
  onResume(listener: () => unknown): void;
  isListening(): boolean;
  close(): Promise<void>;
}

/** Reaches every process, this one too. Given a transaction, it is sent at the commit. */
export async function publish(db: Database, channel: Channel, payload: string): Promise<void> {
  await sql`select pg_notify(${channel}, ${payload})`.execute(db);
}

export async function openBus(url: string, log: FastifyBaseLogger): Promise<Bus> {
  const events = new EventEmitter();
  const closing = new AbortController();
  const pause = (ms: number, ...cutShort: AbortSignal[]): Promise<void> =>
    sleep(ms, undefined, { signal: AbortSignal.any([closing.signal, ...cutShort]) }).catch(() => {});
  let listening = false;

  async function listenUntilLost(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions(url), query_timeout: HEARTBEAT_MS });
    const dropped = new AbortController();
    client.on('error', () => dropped.abort());
    client.on('notification', ({ channel, payload }) => events.emit(channel, payload));
    try {
      await client.connect();
      await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
      listening = true;
      events.emit('resume');
      // A half-open connection raises no error until something is sent over it.
      while (!closing.signal.aborted) {
        await client.query('select 1');
        await pause(HEARTBEAT_MS, dropped.signal);
      }
    } catch (err) {
      if (listening) log.warn({ err }, 'lost the database listener');
    } finally {
      listening = false;
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!closing.signal.aborted) {
      await listenUntilLost();
      await pause(RECONNECT_MS);
    }
  }

  function on(event: Channel | 'resume', listener: (payload: string) => unknown): void {
    events.on(event, async (payload: string) => {
      try {
        await listener(payload);
      } catch (err) {
        log.error({ err, event }, 'could not handle a database event');
      }
    });
  }

  const running = keepListening();
  await once(events, 'resume');
  return {
    subscribe: on,
    onResume: (listener) => on('resume', listener),
    isListening: () => listening,
    async close() {
      closing.abort();
      await running;
    },
  };
}
