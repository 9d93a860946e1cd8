// A small backend that keeps everything in memory, for screen tests that need no database.
import Fastify, { type FastifyInstance } from 'fastify';
import { contract } from '../../server/http/contract';
import { answerError } from '../../server/http/errors';
import { memoryAccounts } from './accounts';
import { memoryChat } from './chat';
import { memoryHotspots } from './hotspots';

export async function buildMemoryBackend(): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true, pluginTimeout: 0 }).setErrorHandler(answerError);
  await app.register(contract);
  await app.register(memoryAccounts);
  await app.register(memoryHotspots);
  await app.register(memoryChat);
  return app;
}
