// The production process: settings, signals and the port. The assembly is in app.ts.
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './app';
import { listen } from './http/listen';
import { readSettings, serverSettings } from './settings';
import { exitWith } from './StartError';

const DRAIN_LIMIT_MS = 25_000;

try {
  const app = await buildServer({
    settings: readSettings(serverSettings, process.env),
    webDir: fileURLToPath(new URL('web', import.meta.url)),
  });
  closeWithGrace({ delay: DRAIN_LIMIT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'closing after an unexpected error');
    await app.close();
  });
  await listen(app);
} catch (error) {
  exitWith(error);
}
