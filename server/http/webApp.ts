// Serves the exported web app beside the API, and answers whatever matched no route.
import files from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { Refusal } from './Refusal';

/** Expo puts a content hash in the names of bundles and assets. */
const HASHED_NAME = /[0-9a-f]{32}/;

export const webApp: FastifyPluginAsync<{ webDir?: string }> = async (app, { webDir }) => {
  if (webDir) {
    app.addHook('onRoute', (route) => {
      route.config = { ...route.config, access: 'public' };
    });
    await app.register(files, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const lasting = HASHED_NAME.test(path.slice(webDir.length));
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const opensAScreen = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && opensAScreen) return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });
};
