// Runs the in-memory backend as a child process, because Jest cannot load Fastify's ES modules.
import { buildMemoryBackend } from './backend';

const app = await buildMemoryBackend();
process.on('disconnect', () => process.exit());
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
