// Assembles the server. Production, dev and the tests all call this, and differ only in what they hand it.
import type { Clock } from '@faodoi/core/time/units';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { accounts } from './accounts/plugin';
import { chat } from './chat/plugin';
import { database } from './db/plugin';
import { hotspots } from './hotspots/plugin';
import { contract } from './http/contract';
import { drain } from './http/drain';
import { answerError } from './http/errors';
import { health } from './http/health';
import { loggerOptions, requestLog, type LogStream } from './http/logging';
import { protection } from './http/protection';
import { webApp } from './http/webApp';
import type { Settings } from './settings';
import { tiles } from './tiles/plugin';

export interface ServerParts {
  settings: Settings;
  now?: Clock;
  /** The exported web app. Without it, only the API is served. */
  webDir?: string;
  logStream?: LogStream;
}

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    now: Clock;
  }
}

const MAX_JSON_BYTES = 16 * 1024;
/** Long enough for the largest photo at 50 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;

export async function buildServer({
  settings,
  now = Date.now,
  webDir,
  logStream,
}: ServerParts): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A process may wait for another's migration, however long that takes.
    pluginTimeout: 0,
    frameworkErrors: answerError,
  });
  app.decorate('settings', settings).decorate('now', now).setErrorHandler(answerError);

  try {
    await app.register(requestLog);
    await app.register(drain);
    await app.register(database);
    await app.register(protection);
    await app.register(contract);
    await app.register(accounts);
    await app.register(health);
    await app.register(hotspots);
    await app.register(tiles);
    await app.register(chat);
    await app.register(webApp, { webDir });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}
