import { DAY, HOUR } from '@faodoi/core/time/units';
import { expect, test } from 'vitest';
import { admit } from '../../../server/accounts/logIn';
import { changeUser, findByUsername } from '../../../server/accounts/users';
import { registration } from '../../support/accountData';
import { createMember } from '../../support/accounts';
import { accountServer, refusalOf } from './harness';

const { app, clock, as, me, register, logIn } = await accountServer();

test('registering makes a member, tidies what was typed and signs them in', async () => {
  const response = await register(registration({ username: ' Hot.๑ ', phone: '+66 81-234 ๕๖๗๘' }));
  const { token, profile } = response.json();
  const time = new Date(clock.time).toISOString();
  expect(response.statusCode).toBe(201);
  expect(profile).toEqual({
    userId: expect.any(String),
    username: 'hot.1',
    role: 'member',
    fullName: 'Hot crew 1',
    unit: 'Hot fire control station',
    phone: '0812345678',
    locationConsent: true,
    lastLocation: null,
    deletionRequestedAt: null,
    deletionDueAt: null,
    createdAt: time,
    updatedAt: time,
  });
  expect((await me(token)).json()).toEqual(profile);
});

test('registering needs consent', async () => {
  const response = await register(registration({ locationConsent: false }));
  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe('locationConsent: You must agree to location sharing to register');
});

test('of several who register one name at once, in any case, one gets it', async () => {
  const answers = await Promise.all(
    ['pai', 'PAI', ' Pai '].map((username) => register(registration({ username }))),
  );
  expect(answers.map(refusalOf).sort()).toEqual([
    [201, undefined],
    [409, 'username_taken'],
    [409, 'username_taken'],
  ]);
});

test('nobody gains the control role through register or a profile change', async () => {
  const wish = { ...registration(), role: 'control' };
  expect(refusalOf(await register(wish))).toEqual([400, 'invalid_request']);
  expect(await findByUsername(app.db, wish.username)).toBeUndefined();

  const { token } = await createMember(app);
  expect(refusalOf(await as(token, 'PATCH', '/me', { role: 'control' }))).toEqual([400, 'invalid_request']);
  expect((await me(token)).json().role).toBe('member');
});

test('a profile change touches only the fields sent, and only the caller', async () => {
  const [member, other] = [await createMember(app), await createMember(app)];
  const before = (await me(member.token)).json();
  clock.time += HOUR;
  const changed = (await as(member.token, 'PATCH', '/me', { phone: '๐๕๓-๑๒๓-๔๕๖' })).json();
  expect(changed).toEqual({ ...before, phone: '053123456', updatedAt: new Date(clock.time).toISOString() });
  expect((await me(member.token)).json()).toEqual(changed);
  expect((await me(other.token)).json().phone).toBe(other.phone);
});

test('a username ignores case and outer spaces, and a password does not', async () => {
  const { username, password } = await createMember(app);
  expect((await logIn({ username: ` ${username.toUpperCase()}\n`, password })).statusCode).toBe(200);
  expect((await logIn({ username, password: password.toUpperCase() })).statusCode).toBe(401);
});

test('a Thai password opens its account however the keyboard encodes ำ', async () => {
  const { username } = await createMember(app, { password: 'ลำปางลำพูน' });
  expect((await logIn({ username, password: 'ล\u0e4d\u0e32ปางลำพูน' })).statusCode).toBe(200);
});

test('a wrong username, a wrong password and a wrong password of a closed account look the same', async () => {
  const [member, disabled] = [await createMember(app), await createMember(app)];
  await changeUser(app.db, disabled.userId, { disabled_at: new Date() }, clock.time);
  const answers = [];
  for (const username of ['nobody', member.username, disabled.username]) {
    const { statusCode, body, headers } = await logIn({ username, password: 'not the password' });
    answers.push({ statusCode, body, headers: { ...headers, date: null } });
  }
  expect(answers[0]).toMatchObject({ statusCode: 401, body: expect.stringContaining('wrong_credentials') });
  expect(answers).toEqual([answers[0], answers[0], answers[0]]);
});

test('the database holds neither a password nor a token', async () => {
  const details = registration();
  const { token } = (await register(details)).json();
  await logIn({ username: 'typed-in-the-wrong-field', password: 'x' });
  const tables = ['users', 'sessions', 'attempts'] as const;
  const stored = JSON.stringify(
    await Promise.all(tables.map((table) => app.db.selectFrom(table).selectAll().execute())),
  );
  expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  for (const secret of [token, details.password, 'wrong-field']) expect(stored).not.toContain(secret);
});

test('logging out ends that token and no other', async () => {
  const member = await createMember(app);
  const second = (await logIn(member)).json().token;
  expect((await as(member.token, 'POST', '/auth/logout')).statusCode).toBe(204);
  expect(refusalOf(await me(member.token))).toEqual([401, 'unauthenticated']);
  expect((await me(second)).statusCode).toBe(200);
});

test('a token lasts while it is used, and ends after 90 days unused', async () => {
  const { token } = await createMember(app);
  for (let season = 0; season < 3; season++) {
    clock.time += 90 * DAY - 1;
    expect((await me(token)).statusCode).toBe(200);
  }
  clock.time += 90 * DAY;
  expect(refusalOf(await me(token))).toEqual([401, 'unauthenticated']);
  expect(refusalOf(await me(token))).toEqual([401, 'unauthenticated']);
});

test('a login whose password was reset while it was being checked gets no token', async () => {
  const { userId, username } = await createMember(app);
  const checked = await findByUsername(app.db, username);
  await changeUser(app.db, userId, { password_hash: 'another' }, clock.time);
  await expect(admit(app.db, checked!, clock.time)).rejects.toMatchObject({ code: 'wrong_credentials' });
});
