// `npm run dev`: the real server with stand-ins handed in, and Expo beside it. Ctrl-C stops all of it.
import { parseArgs } from 'node:util';
import { spawnExpo } from '../scripts/expo';
import { buildServer } from '../server/app';
import { listen } from '../server/http/listen';
import { readSettings, serverSettings } from '../server/settings';
import { exitWith } from '../server/StartError';
import { devAddresses } from './addresses';
import { demoWorld, liveWorld } from './worlds';

try {
  const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
  const { host, api, web, expoPort } = await devAddresses(values.phone);
  const world = process.env.FIRMS_MAP_KEY?.trim() ? await liveWorld() : await demoWorld();

  const app = await buildServer({
    settings: readSettings(serverSettings, {
      LOG_LEVEL: 'warn',
      ...process.env,
      ...world.env,
      HOST: host,
      ALLOWED_ORIGINS: `${web} http://localhost:${expoPort} http://127.0.0.1:${expoPort}`,
    }),
  });
  await listen(app);
  const guide = await world.populate(app, api);

  const expo = spawnExpo(
    ['start', '--dev-client', values.phone ? '--lan' : '--localhost', '--port', String(expoPort)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: api, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  );
  // Everything but Expo lives in this process, and what it stored is already committed.
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const ending of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(ending, () => expo.kill());

  const lines = [
    `App: ${web}${values.phone ? ' (enter this in the development build)' : ''}`,
    `API: ${api}/openapi.json`,
    ...guide,
  ];
  console.log(`\nFaodoi is running. Ctrl-C stops it.\n\n${lines.map((line) => `  ${line}\n`).join('')}`);
} catch (error) {
  exitWith(error);
}
