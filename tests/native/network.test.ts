import { createApi } from '@faodoi/core/api/client';
import { expect, test } from '@jest/globals';
import { startBackend } from './support/backend';

test('the API client works over XMLHttpRequest, as it does on a phone', async () => {
  const backend = await startBackend();
  try {
    const api = createApi(backend.url);
    const { data } = await api.send({ url: '/openapi.json', responseType: 'arraybuffer' });
    expect(JSON.parse(new TextDecoder().decode(new Uint8Array(data))).info.title).toBe('Faodoi');
    await expect(api.send({ url: '/nowhere', method: 'POST', data: {} })).rejects.toMatchObject({
      code: 'not_found',
    });
  } finally {
    await backend.close();
  }
});
