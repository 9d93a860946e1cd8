import { fork } from 'node:child_process';
import { once } from 'node:events';

/** A fresh in-memory backend on loopback. */
export async function startBackend() {
  const child = fork('dev/memory/main.ts', { execArgv: ['--import', 'tsx'] });
  const [url] = await once(child, 'message');
  return {
    url: url as string,
    async close() {
      if (child.kill()) await once(child, 'exit');
    },
  };
}
