import { expect, test } from 'vitest';
import { endSessions } from '../../../server/accounts/sessions';
import { createMember, createOperator } from '../../support/accounts';
import { logInWithForm, signInDevice } from '../../support/signIn';
import { accountSite, button, confirm, field, ON_THE_RIDGE, shown, toasted } from './harness';

const { app, newDevice, reportsOf } = await accountSite();

async function memberOnProfile() {
  const member = await createMember(app);
  const device = await newDevice(ON_THE_RIDGE);
  await signInDevice(device.page, member);
  await Promise.all([device.page.waitForResponse('/me'), device.page.goto('/profile')]);
  return { member, ...device };
}

test('a 401 leads to Login, with the username filled in and the map behind it', async () => {
  const { member, page } = await memberOnProfile();
  await endSessions(app.db, member.userId);
  await page.reload();
  await shown(page, 'Your sign-in has ended');
  expect(await field(page, 'Username').inputValue()).toBe(member.username);
  await button(page, 'Back').click();
  await page.waitForURL('/');
});

test('a report whose answer was lost is sent again and stored once', async () => {
  const { member, page } = await memberOnProfile();
  await page.route('/locations', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send my location now').click();
  await shown(page, 'Location not sent');
  await button(page, 'Retry').click();
  await toasted(page, 'Location sent');
  expect(await reportsOf(member)).toHaveLength(1);
});

test('a logout without signal is immediate, and ends the token when the signal returns', async () => {
  const { member, page, context } = await memberOnProfile();
  const tokenStatus = async () => (await app.inject({ url: '/me', headers: member.headers })).statusCode;
  await context.route('/auth/logout', (route) => route.abort('internetdisconnected'));
  await confirm(page, 'Log out', 'Log out');
  await button(page, 'Log in').waitFor();
  expect(await tokenStatus()).toBe(200);

  await context.unroute('/auth/logout');
  await page.goto('/login');
  await expect.poll(tokenStatus).toBe(401);
});

test('two tabs are always the same user', async () => {
  const { page, context } = await memberOnProfile();
  const other = await context.newPage();
  await other.goto('/profile');
  await field(other, 'Full name').fill('Half-typed');
  await confirm(page, 'Log out', 'Log out');
  await other.waitForURL('/');
  await button(other, 'Log in').click();

  const next = await createMember(app, { fullName: 'Pai crew' });
  await button(page, 'Log in').click();
  await logInWithForm(page, next);
  await button(other, 'Profile').click();
  await shown(other, '18.19393, 98.58770');
  expect(await field(other, 'Full name').inputValue()).toBe('Pai crew');
  expect(await reportsOf(next)).toHaveLength(1);
});

test('a protected screen opened by its address leads to Login or "Not allowed"', async () => {
  const { page } = await newDevice();
  const thread = '/crews/00000000-0000-4000-8000-000000000001';
  for (const path of ['/profile', '/chat', '/crews', thread]) {
    await page.goto(path);
    await page.waitForURL('/login');
  }
  const [member, operator] = [await createMember(app), await createOperator(app)];
  for (const [user, path] of [
    [member, '/crews'],
    [member, thread],
    [operator, '/chat'],
  ] as const) {
    await signInDevice(page, user);
    await page.goto(path);
    expect(await page.getByRole('heading').textContent(), path).toBe('Not allowed');
  }
});

test('an unsent message is warned of at logout and to the next user, and outlives a 401', async () => {
  const [member, next] = [await createMember(app), await createMember(app)];
  const { page } = await newDevice();
  let chatReachable = false;
  await page.routeWebSocket(/\/ws/, (socket) => (chatReachable ? socket.connectToServer() : socket.close()));
  await signInDevice(page, member);
  await page.goto('/chat');
  await field(page, 'Message').fill('Need reinforcements at the ridge');
  await button(page, 'Send').click();
  await shown(page, 'Sending');

  await page.goto('/profile');
  await button(page, 'Log out').click();
  await shown(page, '1 message has not been sent');
  await endSessions(app.db, member.userId);
  await page.reload();
  await page.waitForURL('/login');
  await logInWithForm(page, next);
  await shown(page, `let ${member.username} log in on this device first`);
  await button(page, 'Cancel').click();

  chatReachable = true;
  await logInWithForm(page, member);
  const delivered = () => app.db.selectFrom('messages').select(['text', 'sender_id']).execute();
  await expect
    .poll(delivered)
    .toEqual([{ text: 'Need reinforcements at the ridge', sender_id: member.userId }]);
});
