import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newLocation, registration } from '../../support/accountData';
import { createMember, createOperator } from '../../support/accounts';
import { accountServer, refusalOf } from './harness';

const { server, app, as, register, logIn } = await accountServer();
const member = await createMember(app);
const operator = await createOperator(app);

const BODIES = {
  'POST /auth/register': registration,
  'POST /auth/login': () => ({ username: 'somebody', password: 'a password' }),
  'PATCH /me': () => ({ fullName: 'Hot crew', unit: 'Hot', phone: '0812345678' }),
  'POST /locations': newLocation,
};
type Route = keyof typeof BODIES;
const ROUTES = Object.keys(BODIES) as Route[];

function send(route: Route, payload: string, type = 'application/json') {
  const [method, url] = route.split(' ') as ['POST', string];
  return app.inject({ method, url, payload, headers: { ...member.headers, 'content-type': type } });
}
const sendWith = (route: Route, field: string, value: unknown) =>
  send(route, JSON.stringify({ ...BODIES[route](), [field]: value }));

test.each(ROUTES)('%s refuses a broken, foreign or oversized body', async (route) => {
  for (const broken of ['', '{"username":', 'null', '[]', '"text"', '{"__proto__":{"role":"control"}}']) {
    expect(refusalOf(await send(route, broken)), broken).toEqual([400, 'invalid_request']);
  }
  expect(refusalOf(await send(route, '<a/>', 'application/xml'))).toEqual([415, 'unsupported_type']);
  expect(refusalOf(await sendWith(route, 'unit', 'ก'.repeat(20_000)))).toEqual([413, 'too_large']);
});

test.each<[Route, string, unknown]>([
  ['POST /auth/register', 'username', 'hot\0crew'],
  ['POST /auth/register', 'password', 'long enough\0'],
  ['POST /auth/register', 'fullName', 'Hot\0crew'],
  ['POST /auth/register', 'phone', 812345678],
  ['POST /auth/register', 'locationConsent', 'true'],
  ['POST /auth/login', 'username', 'hot\0'],
  ['POST /auth/login', 'password', undefined],
  ['PATCH /me', 'unit', '\0'],
  ['PATCH /me', 'fullName', null],
  ['POST /locations', 'lat', 98.5877],
  ['POST /locations', 'lon', -180.1],
  ['POST /locations', 'lat', '18.2'],
  ['POST /locations', 'lon', null],
  ['POST /locations', 'accuracyM', -1],
  ['POST /locations', 'reason', 'tracking'],
  ['POST /locations', 'id', '\0'],
  ['POST /locations', 'ageMs', -1],
  ['POST /locations', 'capturedAt', '2027-02-30T00:00:00Z'],
  ['POST /locations', 'capturedAt', '0000-01-01T00:00:00Z'],
])('%s names the field when %s is %j', async (route, field, value) => {
  const response = await sendWith(route, field, value);
  expect(refusalOf(response)).toEqual([400, 'invalid_request']);
  expect(response.json().message).toMatch(new RegExp(`^${field}: \\w`));
});

test.each([
  '',
  'userId=%00',
  'userId=1',
  `userId=${member.userId}&limit=0`,
  `userId=${member.userId}&before=x`,
])('GET /locations?%s is refused', async (query) => {
  expect(refusalOf(await as(operator.token, 'GET', `/locations?${query}`))).toEqual([400, 'invalid_request']);
});

test.each(ROUTES)('no value of any field of %s brings a 500', async (route) => {
  const field = fc.constantFrom(...Object.keys(BODIES[route]()));
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double(), fc.date());
  await fc.assert(
    fc.asyncProperty(field, value, async (name, odd) => {
      expect((await sendWith(route, name, odd)).statusCode).toBeLessThan(500);
    }),
    { numRuns: 200, seed: 1 },
  );
});

test('the log holds no password, token or position, even when the database fails', async () => {
  const details = registration({ password: 'a secret phrase' });
  const { token } = (await register(details)).json();
  await logIn(details);
  await logIn({ ...details, password: 'a secret phrase, mistyped' });
  await app.inject(`/ws?token=${token}`);
  await as(token, 'POST', '/locations', newLocation({ lat: 18.76543, lon: 198.76543 }));
  await as(token, 'POST', '/locations', newLocation({ lat: 18.76543, lon: 98.76543 }));
  await app.pool.query('alter table location_reports add check (lat < 0) not valid');
  expect((await as(token, 'POST', '/locations', newLocation({ lat: 18.76543 }))).statusCode).toBe(500);

  const log = server.logs.join('');
  expect(log).toContain('violates check constraint');
  for (const secret of [token, 'a secret phrase', '8.76543']) expect(log).not.toContain(secret);
});
