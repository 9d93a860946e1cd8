import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  ATTEMPT_LIMITS,
  ATTEMPT_WINDOW_MS,
  countGuess,
  countRegistration,
} from '../../../server/accounts/attempts';
import { registration } from '../../support/accountData';
import { createMember } from '../../support/accounts';
import { createServer } from '../../support/server';
import { accountServer, callsTo, refusalOf } from './harness';

const { server, app, clock, me, register, logIn } = await accountServer();
const LIMITED = [429, 'too_many_attempts'];
const CARRIER = '192.0.2.1';
const times = <Result>(count: number, call: (index: number) => Result) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const wrong = ({ username }: { username: string }) => ({ username, password: 'a wrong guess' });
const countOf = (answers: { statusCode: number }[], status: number) =>
  answers.filter(({ statusCode }) => statusCode === status).length;

beforeEach(() => {
  clock.time += ATTEMPT_WINDOW_MS;
});

test('guesses sent at once, from many addresses and to two processes, stop at the account’s limit', async () => {
  const twin = await createServer({ storage: server.storage, now: app.now });
  onTestFinished(() => twin.close());
  const member = await createMember(app);
  const answers = await times(50, (n) => callsTo(n % 2 ? twin : server).logIn(wrong(member), `192.0.2.${n}`));
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([20, 30]);

  expect(refusalOf(await logIn(member, '192.0.2.200'))).toEqual(LIMITED);
  expect((await me(member.token)).statusCode).toBe(200);
  clock.time += ATTEMPT_WINDOW_MS;
  expect((await logIn(member)).statusCode).toBe(200);
});

test('one address that keeps guessing does not lock the owner out', async () => {
  const member = await createMember(app);
  expect(countOf(await times(40, () => logIn(wrong(member), CARRIER)), 401)).toBe(10);
  expect((await logIn(member, '192.0.2.2')).statusCode).toBe(200);
});

test('a name that does not exist is limited alike, in any spelling and across one IPv6 network', async () => {
  const answers = await times(12, (n) =>
    logIn(wrong({ username: n % 2 ? 'ghost' : ' GHOST' }), `2001:db8::${n + 1}`),
  );
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 2]);
});

test('60 crews behind one address all register, mistype and log in at once', async () => {
  const crews = await times(60, () => registration());
  expect(countOf(await times(60, (n) => register(crews[n]!, CARRIER)), 201)).toBe(60);
  expect(countOf(await times(120, (n) => logIn(wrong(crews[n % 60]!), CARRIER)), 401)).toBe(120);
  expect(countOf(await times(60, (n) => logIn(crews[n]!, CARRIER)), 200)).toBe(60);
});

test('right passwords use up nothing', async () => {
  const member = await createMember(app);
  for (let n = 0; n <= ATTEMPT_LIMITS.account; n++) expect((await logIn(member)).statusCode).toBe(200);
});

test('an address that tries a great many accounts is stopped, and others are not', async () => {
  const member = await createMember(app);
  for (let n = 0; n < ATTEMPT_LIMITS.address; n++) await countGuess(app.db, `name${n}`, CARRIER, clock.time);
  expect(refusalOf(await logIn(member, CARRIER))).toEqual(LIMITED);
  expect((await logIn(member, '192.0.2.2')).statusCode).toBe(200);
});

test('registrations from one address have a limit', async () => {
  for (let n = 1; n < ATTEMPT_LIMITS.registrations; n++) await countRegistration(app.db, CARRIER, clock.time);
  expect((await register(registration(), CARRIER)).statusCode).toBe(201);
  expect(refusalOf(await register(registration(), CARRIER))).toEqual(LIMITED);
});
