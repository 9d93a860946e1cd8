// At shutdown Node closes only the connections that are idle at that instant. One that was still answering
// would then be kept alive for over a minute, so they are closed as they fall idle.
import fp from 'fastify-plugin';

const SWEEP_MS = 100;

export const drain = fp(async (app) => {
  let sweep: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
});
