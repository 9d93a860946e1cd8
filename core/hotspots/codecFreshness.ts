// A satellite's freshness in about 15 bytes. As JSON it would be a seventh of a quiet day's answer.
import type { Freshness, SatelliteState } from '../contract/hotspots';
import { MINUTE } from '../time/units';
import type { BitReader, BitWriter } from './bits';
import { SATELLITES } from './model';

const STATE_CODES: Record<SatelliteState, number> = {
  current: 0,
  unavailable: 1,
  unconfirmed: 2,
  silent: 3,
  ended: 4,
};
const STATES = Object.keys(STATE_CODES) as SatelliteState[];
const SMALL = 0;
const MINUTES = 24;

export function writeFreshness({ write }: BitWriter, freshness: Freshness): void {
  const writeTimes = (given: (string | null)[]): void => {
    const times = given.flatMap((time) => (time === null ? [] : Date.parse(time)));
    write(times.length, SMALL);
    for (const time of times) {
      write(Math.floor(time / MINUTE), MINUTES);
      write(time % MINUTE, SMALL);
    }
  };
  write(SATELLITES.indexOf(freshness.satellite), SMALL);
  write(STATE_CODES[freshness.state], SMALL);
  writeTimes([freshness.newestAt]);
  writeTimes([freshness.silentSince]);
  writeTimes([freshness.since]);
  writeTimes(freshness.missingRounds);
}

export function readFreshness(read: BitReader): Freshness {
  const readTimes = (): string[] => {
    const times = [];
    for (let left = read(SMALL); left > 0; left--) {
      times.push(new Date(read(MINUTES) * MINUTE + read(SMALL)).toISOString());
    }
    return times;
  };
  return {
    satellite: SATELLITES[read(SMALL)]!,
    state: STATES[read(SMALL)]!,
    newestAt: readTimes()[0] ?? null,
    silentSince: readTimes()[0]?.slice(0, 10) ?? null,
    since: readTimes()[0]!,
    missingRounds: readTimes(),
  };
}
