// Security headers, allowed origins and the limiter that routes opt into with `config.rateLimit`.
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import helmet from 'helmet';
import { Refusal } from './Refusal';

const SELF = "'self'";
const NONE = "'none'";

export const protection = fp(async (app) => {
  // Built once: @fastify/helmet parses the policy again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Photos and the map's data reach the page as blobs.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  if (app.settings.ALLOWED_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: app.settings.ALLOWED_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'PATCH'],
      exposedHeaders: '*',
      maxAge: 7200,
    });
  }
  await app.register(rateLimit, { global: false, errorResponseBuilder: () => new Refusal('rate_limited') });
});
