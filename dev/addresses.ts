// Where dev listens. Its logins are public knowledge, so it stays on loopback unless a phone must reach it.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { readSettings, serverSettings } from '../server/settings';
import { StartError } from '../server/StartError';

const addressSettings = z.object({
  HOST: z.string().optional(),
  PORT: serverSettings.shape.PORT,
  EXPO_PORT: z.coerce.number().int().min(1).max(65535).default(8081),
});

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new StartError('This machine is on no network. Join the phone’s Wi-Fi, or set HOST.');
  return found.address;
}

async function requireFreePort(host: string, port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set ${setting} to a free one.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${setting}.`,
    );
  });
  await once(probe.close(), 'close');
}

export async function devAddresses(
  forPhone: boolean,
): Promise<{ host: string; api: string; web: string; expoPort: number }> {
  const { HOST, PORT, EXPO_PORT } = readSettings(addressSettings, process.env);
  const host = forPhone ? (HOST ?? localNetworkAddress()) : '127.0.0.1';
  await requireFreePort(host, PORT, 'PORT');
  await requireFreePort(host, EXPO_PORT, 'EXPO_PORT');
  return { host, api: `http://${host}:${PORT}`, web: `http://${host}:${EXPO_PORT}`, expoPort: EXPO_PORT };
}
