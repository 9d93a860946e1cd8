import type { FastifyInstance } from 'fastify';
import { StartError } from '../StartError';

/** Opens the port from the settings, and returns the server's address. */
export async function listen(app: FastifyInstance): Promise<string> {
  const { HOST, PORT } = app.settings;
  try {
    // Every socket reconnects at once after a restart, which overflows Node's default backlog of 511.
    return await app.listen({ host: HOST, port: PORT, backlog: 8192 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartError(`Port ${PORT} is taken. Stop what is using it, or set PORT to a free one.`);
  }
}
