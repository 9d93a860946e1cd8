import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { keepRefreshing, REFRESH_MS, RETRY_MS } from '../../../state/map/refreshing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start() {
  const loader = createStore(() => ({ loading: null, failure: null, result: null }));
  const presence = createStore(() => ({ online: true, foreground: true }));
  const reload = vi.fn(() => loader.setState({ loading: {} }));
  const stop = keepRefreshing(loader, presence, reload);
  const finish = (outcome = {}) => loader.setState({ loading: null, failure: null, ...outcome });
  return { presence, stop, finish, loads: () => reload.mock.calls.length };
}

test('loads at once and every few minutes, but never interrupts a slow load', () => {
  const { finish, loads, stop } = start();
  vi.advanceTimersByTime(3 * REFRESH_MS);
  expect(loads()).toBe(1);
  finish();
  vi.advanceTimersByTime(REFRESH_MS);
  expect(loads()).toBe(2);
  finish();
  stop();
  vi.advanceTimersByTime(REFRESH_MS);
  expect(loads()).toBe(2);
});

test.each([{ failure: new Error() }, { result: { failed: ['NOAA20'] } }])(
  'tries sooner after %o',
  (outcome) => {
    const { finish, loads } = start();
    finish(outcome);
    vi.advanceTimersByTime(RETRY_MS);
    expect(loads()).toBe(2);
  },
);

test('rests in the background, and loads on returning to the front', () => {
  const { presence, finish, loads } = start();
  finish();
  presence.setState({ foreground: false });
  vi.advanceTimersByTime(5 * REFRESH_MS);
  expect(loads()).toBe(1);
  presence.setState({ foreground: true });
  expect(loads()).toBe(2);
});

test('when signal returns it does not wait for the request that left without any', () => {
  const { presence, loads } = start();
  presence.setState({ online: false });
  presence.setState({ online: true });
  expect(loads()).toBe(2);
});
