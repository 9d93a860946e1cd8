// A device's own way to the server, which a test can cut or slow. It works on real TCP, so the browser's and
// the system's buffers behave as they do on a weak signal.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1250;
const CHAT_REQUEST = /^[A-Z]+ \/(ws|photos|threads|team|me)\b/;

export async function openRadioLink(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let refused: RegExp | null = null;
  let uplinkBitsPerSecond = 0;
  let busyUntil = 0;
  let slowBytes = 0;

  async function* uplink(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      if (refused?.test(chunk.toString('latin1', 0, 40))) throw new Error('No signal');
      if (!uplinkBitsPerSecond) yield chunk;
      else yield* paced(chunk, uplinkBitsPerSecond);
    }
  }

  async function* paced(chunk: Buffer, bitsPerSecond: number) {
    for (let from = 0; from < chunk.length; from += PACKET_BYTES) {
      const packet = chunk.subarray(from, from + PACKET_BYTES);
      busyUntil = Math.max(busyUntil, performance.now()) + (packet.length * 8000) / bitsPerSecond;
      await sleep(busyUntil - performance.now());
      slowBytes += packet.length;
      yield packet;
    }
  }

  const relay = createServer((device) => {
    const server = connect(Number(port), hostname);
    sockets.add(device);
    void Promise.all([pipeline(device, uplink, server), pipeline(server, device)])
      .catch(() => [device, server].forEach((socket) => socket.destroy()))
      .finally(() => sockets.delete(device));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function refuse(requests: RegExp) {
    refused = requests;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    /** Drops the chat's traffic. The page itself still loads, as an installed app would. */
    cut: () => refuse(CHAT_REQUEST),
    restore: () => void (refused = null),
    limitUplink: (bitsPerSecond: number) => void (uplinkBitsPerSecond = bitsPerSecond),
    slowBytes: () => slowBytes,
    close() {
      refuse(/^/);
      relay.close();
    },
  };
}
