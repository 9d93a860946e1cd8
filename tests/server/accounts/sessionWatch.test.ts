import { MINUTE, SECOND } from '@faodoi/core/time/units';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSessionWatch } from '../../../server/accounts/sessionWatch';

const user = { id: 'a crew', role: 'member', tokenHash: 'its hash' } as const;
const quietServer = { bus: { subscribe() {}, onResume() {} }, addHook() {} };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('an open socket renews its session every ten minutes, and a closed one does not', async () => {
  const findUser = vi.fn(async () => user);
  const stop = createSessionWatch(quietServer, findUser)(user, vi.fn());
  await vi.advanceTimersByTimeAsync(20 * MINUTE);
  stop();
  await vi.advanceTimersByTimeAsync(20 * MINUTE);
  expect(findUser).toHaveBeenCalledTimes(3);
});

test('a check that cannot reach the database closes nothing, and is repeated until it can', async () => {
  const findUser = vi.fn().mockRejectedValue(new Error('Connection terminated'));
  const onEnded = vi.fn();
  createSessionWatch(quietServer, findUser)(user, onEnded);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(onEnded).not.toHaveBeenCalled();

  findUser.mockResolvedValue(undefined);
  await vi.advanceTimersByTimeAsync(5 * SECOND);
  expect(onEnded).toHaveBeenCalledOnce();
});
