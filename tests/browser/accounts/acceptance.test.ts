import { formatTime } from '@faodoi/core/time/format';
import { DAY } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { findByUsername } from '../../../server/accounts/users';
import { createMember } from '../../support/accounts';
import { connectCrew } from '../../support/chat';
import { logInWithForm, signInDevice } from '../../support/signIn';
import { accountSite, button, confirm, ON_THE_RIDGE, shown, toasted } from './harness';

const { app, url, newDevice, reportsOf } = await accountSite();

test('acceptance 6: Location on login', async () => {
  const member = await createMember(app);
  const { page } = await newDevice({ ...ON_THE_RIDGE, timezoneId: 'America/New_York' });
  await page.goto('/');
  await button(page, 'Log in').click();
  await logInWithForm(page, member);
  await toasted(page, 'Location sent');
  await page.waitForURL('/');

  await button(page, 'Profile').click();
  await page.waitForURL('/profile');
  await page.reload();
  await shown(page, '18.19393, 98.58770 · ±12 m');
  const reports = await reportsOf(member);
  expect(reports).toMatchObject([{ reason: 'login', lat: 18.19393, lon: 98.5877, accuracy_m: 12 }]);
  await shown(page, formatTime(reports[0]!.captured_at.getTime(), 'dateTime', 'en'));
});

test('acceptance 7: Permission denied', async () => {
  const member = await createMember(app);
  const { page, context } = await newDevice({ ...ON_THE_RIDGE, permissions: [] });
  await page.goto('/login');
  await logInWithForm(page, member);
  await shown(page, 'Location not sent');
  await page.waitForURL('/');
  await button(page, 'Profile').click();
  await shown(page, 'None sent yet');
  expect(await reportsOf(member)).toEqual([]);

  await context.grantPermissions(['geolocation']);
  await button(page, 'Send my location now').click();
  await toasted(page, 'Location sent');
  expect(await reportsOf(member)).toMatchObject([{ reason: 'manual' }]);
  expect(await page.getByText('Location not sent').count()).toBe(0);
});

test('acceptance 12: Data deletion', async () => {
  const member = await createMember(app);
  const crew = await connectCrew(url, member);
  await crew.say('Fire is out');
  const { page } = await newDevice();
  await signInDevice(page, member);
  await page.goto('/profile');
  await confirm(page, 'Request data deletion', 'Cancel');
  expect(await findByUsername(app.db, member.username)).toMatchObject({ deletion_requested_at: null });

  await confirm(page, 'Request data deletion', 'Delete my data');
  await toasted(page, 'Deletion requested. You are logged out');
  await page.waitForURL('/');
  await crew.closed;
  const row = await findByUsername(app.db, member.username);
  expect(row!.deletion_due_at!.getTime() - row!.deletion_requested_at!.getTime()).toBe(7 * DAY);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp([member.token, member.userId, member.username].join('|')));

  await button(page, 'Log in').click();
  await logInWithForm(page, member);
  await shown(page, 'This account is waiting to be deleted');
});
