import { once } from 'node:events';
import { createServer } from 'node:http';

/** What every test server needs unless its test says otherwise: a FIRMS of our own on loopback. */
export async function startHotspotDefaults() {
  const firms = createServer((_request, response) => response.writeHead(500).end()).listen(0, '127.0.0.1');
  await once(firms, 'listening');
  return {
    env: { FIRMS_MAP_KEY: 'testfirmskey', FIRMS_URL: `http://127.0.0.1:${firms.address().port}` },
    close: async () => void firms.close(),
  };
}
