import { MINUTE, SECOND } from '@faodoi/core/time/units';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { takeFix } from '../../../device/location';
import { gps, reading, setLocationPermission } from './phone';

jest.useFakeTimers();
beforeEach(() => setLocationPermission(true));

test('one high-accuracy fix is taken, and a slow one still beats the last known position', async () => {
  gps.getLastKnownPositionAsync.mockResolvedValue(reading(17));
  gps.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(reading(19)), 15 * SECOND - 1)),
  );
  const result = takeFix();
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  expect(await result).toMatchObject({ outcome: 'found', fix: { lat: 19 } });
  expect(gps.getCurrentPositionAsync.mock.calls).toMatchObject([[{ accuracy: gps.Accuracy.High }]]);
});

test.each([
  ['5 minutes old', 5 * MINUTE, { outcome: 'found', fix: { lat: 17 } }],
  ['just over 5 minutes old', 5 * MINUTE + 1, { outcome: 'unavailable' }],
  ['from before the clock was set back an hour', -50 * MINUTE, { outcome: 'unavailable' }],
])('after 15 seconds without a fix, with a last known position %s', async (_name, age, expected) => {
  gps.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  gps.getLastKnownPositionAsync.mockImplementation(async () => reading(17, age));
  const result = takeFix();
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  expect(await result).toMatchObject(expected);
});

test('with location switched off and nothing known, there is no fix', async () => {
  gps.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await takeFix()).toEqual({ outcome: 'unavailable' });
});

test('without permission, not even the last known position is read', async () => {
  setLocationPermission(false);
  expect(await takeFix()).toEqual({ outcome: 'denied' });
  expect(gps.getLastKnownPositionAsync).not.toHaveBeenCalled();
});
