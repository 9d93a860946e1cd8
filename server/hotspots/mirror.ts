// Keeps this process's snapshot in step with the database, whichever process does the polling.
import { setTimeout } from 'node:timers/promises';
import type { Areas } from '@faodoi/core/areas/model';
import { MINUTE, SECOND } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { Snapshot } from './holding';
import { loadSnapshot } from './loadSnapshot';

/** How long a request waits for the database before it is answered from memory, as unavailable. */
const PATIENCE = 5 * SECOND;
const STUCK_AFTER = MINUTE;

/** Returns a function that gives the latest snapshot. An ordinary reload keeps no request waiting. */
export async function openMirror(app: FastifyInstance, areas: Areas): Promise<() => Promise<Snapshot>> {
  const { db, bus, log, now } = app;
  let snapshot = await loadSnapshot(db, areas);
  let mayBeBehind = false;
  let loadingSince = Infinity;
  let lastLoad = Promise.resolve(true);
  let isQueued = false;

  async function reload(): Promise<boolean> {
    isQueued = false;
    loadingSince = now();
    try {
      snapshot = await loadSnapshot(db, areas, snapshot);
      mayBeBehind = false;
    } catch (err) {
      if (!mayBeBehind) log.warn({ err }, 'could not read the stored hotspots');
      mayBeBehind = true;
    }
    loadingSince = Infinity;
    return !mayBeBehind;
  }

  /** A load under way may have begun before the change, so one more follows it. */
  function refresh(): Promise<boolean> {
    if (!isQueued) lastLoad = lastLoad.then(reload);
    isQueued = true;
    return lastLoad;
  }

  bus.subscribe('hotspots', refresh);
  bus.onResume(() => {
    mayBeBehind = true;
    return refresh();
  });
  // Nobody was listening during the first load.
  await refresh();

  return async () => {
    if (bus.isListening() && !mayBeBehind && now() - loadingSince < STUCK_AFTER) return snapshot;
    const isConfirmed = await Promise.race([refresh(), setTimeout(PATIENCE, false, { ref: false })]);
    return { ...snapshot, isInDoubt: !isConfirmed };
  };
}
