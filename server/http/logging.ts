// What may reach the log. Addresses hold tokens and places, and error objects hold whole requests and rows,
// so only a route's pattern and an error's message and stack are written.
import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import fp from 'fastify-plugin';
import type { Settings } from '../settings';

export interface LogStream {
  write(line: string): void;
}

export function loggerOptions(settings: Settings, stream?: LogStream): FastifyServerOptions['logger'] {
  const withoutKey = (text = ''): string => text.replaceAll(settings.FIRMS_MAP_KEY, '[key]');
  return {
    level: settings.LOG_LEVEL,
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions?.url }),
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: withoutKey(error.message),
        stack: withoutKey(error.stack),
      }),
    },
  };
}

export const requestLog = fp(async (app) => {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });
});
