import { inChunks, runNow, runSliced } from '@faodoi/core/slices';
import { expect, test } from 'vitest';

/** Work whose every step takes 5 ms on its own clock. */
function slowWork(steps: number) {
  const clock = { time: 0 };
  function* work() {
    yield* inChunks(steps, () => (clock.time += 5), 1);
    return 'done';
  }
  return { clock, work: work(), now: () => clock.time };
}

test('chunks cover every index once', () => {
  const ranges: number[][] = [];
  runNow(inChunks(7, (from, to) => ranges.push([from, to]), 3));
  expect(ranges.join(' ')).toBe('0,3 3,6 6,7');
});

test('sliced work gives the thread back as soon as a slice is used up', async () => {
  const { clock, work, now } = slowWork(10);
  const pausedAt: number[] = [];
  const result = await runSliced(work, { now, pause: async () => void pausedAt.push(clock.time) });
  expect(result).toBe('done');
  expect(pausedAt).toEqual([15, 30, 45]);
});

test('a timer gets its turn in the middle of sliced work', async () => {
  const { clock, work, now } = slowWork(10);
  const firedAt = new Promise((resolve) => setTimeout(() => resolve(clock.time), 0));
  await runSliced(work, { now });
  expect(await firedAt).toBe(15);
});

test('cancelled work rejects and takes no further step', async () => {
  const { clock, work, now } = slowWork(10);
  const stop = new AbortController();
  const running = runSliced(work, { now, signal: stop.signal, pause: async () => stop.abort() });
  await expect(running).rejects.toMatchObject({ name: 'AbortError' });
  expect(clock.time).toBe(15);
});
