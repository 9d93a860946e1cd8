// Keeps this process's snapshot in step with the database, whichever process does the polling.
import { setTimeout } from 'node:timers/promises';
import type { Areas } from '@faodoi/core/areas/model';
import { SECOND } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { Snapshot } from './holding';
import { loadSnapshot } from './loadSnapshot';

/** How long a request waits for the database before it is answered from memory, as unavailable. */
const PATIENCE = 3 * SECOND;

/** Returns a function that gives the latest snapshot. */
export async function openMirror(app: FastifyInstance, areas: Areas): Promise<() => Promise<Snapshot>> {
  const { db, bus, log } = app;
  let snapshot = await loadSnapshot(db, areas);
  let hasFailed = false;
  let latest = Promise.resolve(true);
  let isQueued = false;

  async function reload(): Promise<boolean> {
    isQueued = false;
    try {
      snapshot = await loadSnapshot(db, areas, snapshot);
      hasFailed = false;
    } catch (err) {
      if (!hasFailed) log.warn({ err }, 'could not read the stored hotspots');
      hasFailed = true;
    }
    return !hasFailed;
  }

  /** A load under way may have begun before the change, so one more follows it. */
  function refresh(): Promise<boolean> {
    if (!isQueued) latest = latest.then(reload);
    isQueued = true;
    return latest;
  }

  bus.subscribe('hotspots', refresh);
  bus.onResume(refresh);
  // Nobody was listening during the first load.
  await refresh();

  return async () => {
    if (bus.isListening() && !hasFailed) return snapshot;
    const isConfirmed = await Promise.race([refresh(), setTimeout(PATIENCE, false, { ref: false })]);
    return { ...snapshot, isInDoubt: !isConfirmed };
  };
}
