import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readSettings, serverSettings } from '../../server/settings';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/faodoi', FIRMS_MAP_KEY: 'abc123' };

test('proxies, other origins and other machines are shut out by default', () => {
  expect(readSettings(serverSettings, REQUIRED)).toMatchObject({
    TRUSTED_PROXIES: [],
    ALLOWED_ORIGINS: [],
    HOST: '127.0.0.1',
  });
});

test('spaces, line ends and blank values change nothing', () => {
  const untidy = {
    DATABASE_URL: ` ${REQUIRED.DATABASE_URL}\r`,
    FIRMS_MAP_KEY: 'abc123\n',
    PORT: ' ',
    LOG_LEVEL: 'INFO',
  };
  expect(readSettings(serverSettings, untidy)).toEqual(readSettings(serverSettings, REQUIRED));
});

test('every bad setting is named at once, and no value is repeated', () => {
  const read = () =>
    readSettings(serverSettings, { FIRMS_MAP_KEY: 'hush/hush', PORT: 'eighty', TRUSTED_PROXIES: 'true' });
  expect(read).toThrow(/DATABASE_URL: is required.*FIRMS_MAP_KEY.*PORT.*TRUSTED_PROXIES/);
  expect(read).not.toThrow(/hush/);
});

test('.env.example lists exactly the settings that the server reads', () => {
  const listed = [...readFileSync('.env.example', 'utf8').matchAll(/^#? ?([A-Z_]+)=/gm)].map(
    ([, name]) => name,
  );
  expect(new Set(listed)).toEqual(new Set(Object.keys(serverSettings.shape)));
});
