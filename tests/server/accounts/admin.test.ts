import { execFile } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { ATTEMPT_LIMITS } from '../../../server/accounts/attempts';
import { digest } from '../../../server/accounts/sessions';
import { createMember, type TestUser } from '../../support/accounts';
import { createStorage } from '../../support/server';
import { accountServer, refusalOf } from './harness';

const { server, app, as, me, logIn } = await accountServer();

/** The real command in a process of its own, with no setting but the database's. */
function admin(args: string[], input = '', DATABASE_URL = server.storage.env.DATABASE_URL) {
  const postgres = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const env = { ...Object.fromEntries(postgres), DATABASE_URL };
  return new Promise<{ failed: boolean; output: string }>((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', 'server/admin.ts', ...args], { env }, (error, out, err) =>
      resolve({ failed: error !== null, output: (out + err).trim() }),
    ).stdin?.end(input);
  });
}

/** Resolves once a socket of this user's would have been closed. */
function socketClosed({ userId, token }: TestUser) {
  return new Promise<void>((resolve) =>
    app.watchSession({ id: userId, role: 'member', tokenHash: digest(token) }, resolve),
  );
}

test('create-operator makes a control account, with a password from a Windows file', async () => {
  const result = await admin(
    ['create-operator', 'Desk๑', '--name', 'เวรเช้า', '--phone', '053-123456'],
    '\ufeffnight watch 1\r\n',
  );
  expect(result).toEqual({ failed: false, output: 'Created the operator desk1.' });
  expect((await logIn({ username: 'desk1', password: 'night watch 1' })).json().profile).toMatchObject({
    role: 'control',
    fullName: 'เวรเช้า',
    phone: '053123456',
    locationConsent: false,
  });
});

test('the first operator can be made before the server has ever run', async () => {
  const fresh = await createStorage();
  onTestFinished(() => fresh.remove());
  expect((await admin(['create-operator', 'first'], 'night watch 1', fresh.env.DATABASE_URL)).failed).toBe(
    false,
  );
});

test('create-operator never promotes or overwrites a member', async () => {
  const member = await createMember(app);
  const result = await admin(['create-operator', member.username], 'night watch 1');
  expect(result).toEqual({ failed: true, output: `The username ${member.username} is taken.` });
  expect((await logIn(member)).json().profile.role).toBe('member');
});

test('reset-password ends every token and socket, and lets in a member who had guessed too often', async () => {
  const member = await createMember(app);
  const closed = socketClosed(member);
  for (let n = 0; n < ATTEMPT_LIMITS.accountFromAddress; n++)
    await logIn({ ...member, password: 'forgotten' });
  expect((await admin(['reset-password', member.username], 'a new password\n')).failed).toBe(false);
  await closed;
  expect(refusalOf(await me(member.token))).toEqual([401, 'unauthenticated']);
  expect(refusalOf(await logIn(member))).toEqual([401, 'wrong_credentials']);
  expect((await logIn({ ...member, password: 'a new password' })).statusCode).toBe(200);
});

test('disable ends every token and socket, and enable brings back the login but not the tokens', async () => {
  const member = await createMember(app);
  const closed = socketClosed(member);
  await admin(['disable', member.username.toUpperCase()]);
  await closed;
  expect(refusalOf(await me(member.token))).toEqual([401, 'unauthenticated']);
  expect(refusalOf(await logIn(member))).toEqual([403, 'account_disabled']);

  await admin(['enable', member.username]);
  expect((await logIn(member)).statusCode).toBe(200);
  expect((await me(member.token)).statusCode).toBe(401);
});

test('enable does not undo a deletion request', async () => {
  const member = await createMember(app);
  await as(member.token, 'POST', '/me/deletion-request');
  expect(await admin(['enable', member.username])).toEqual({
    failed: true,
    output: expect.stringContaining('asked for deletion'),
  });
});

test.each([
  [[], '', /^Usage/],
  [['promote', 'desk'], '', /^Usage/],
  [['reset-password', 'desk', 'a password'], '', /^Usage/],
  [['disable', 'desk', '--password'], '', /^Unknown option/],
  [['disable', 'nobody'], '', /^There is no account named nobody\.$/],
  [['create-operator', 'desk2'], '', /^No password was given\.$/],
  [['create-operator', 'desk2'], 'short\n', /^Check the password\. Use 8 to 128 characters\.$/],
])('%j fails with a message and no stack', async (args, input, message) => {
  expect(await admin(args, input)).toEqual({ failed: true, output: expect.stringMatching(message) });
});

test('a missing DATABASE_URL is named', async () => {
  expect(await admin(['enable', 'desk'], '', '')).toEqual({
    failed: true,
    output: expect.stringContaining('DATABASE_URL: is required'),
  });
});
