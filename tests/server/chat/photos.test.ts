import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@faodoi/core/contract/chat';
import { DAY, HOUR } from '@faodoi/core/time/units';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { purgeChat } from '../../../server/chat/purge';
import { UPLOADS_PER_MINUTE } from '../../../server/photos/routes';
import { sweepPhotos } from '../../../server/photos/sweep';
import { createMember, createOperator } from '../../support/accounts';
import { connectClient, connectCrew, countTo, plainPhoto, type ChatClient } from '../../support/chat';
import { createServer, type TestServer } from '../../support/server';

let server: TestServer;
let url: string;
let now = Date.now();

beforeAll(async () => {
  server = await createServer({ now: () => now });
  url = await server.listen();
});
afterAll(() => server.close());

const newCrew = async () => connectCrew(url, await createMember(server.app));
const download = async (client: ChatClient, path: string) =>
  Buffer.from(await (await client.request(path)).arrayBuffer());
const uploadColour = async (client: ChatClient, colour: string) =>
  client.upload(await plainPhoto(64, 48, colour).toBuffer());

async function filesOf({ photoId }: Record<string, string>) {
  const paths = await readdir(server.storage.env.PHOTO_DIR, { recursive: true });
  return paths
    .filter((path) => path.startsWith(`${photoId}/`))
    .map((path) => path.split('/')[1])
    .sort();
}

async function pngClaiming(width: number, height: number) {
  const png = await plainPhoto().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const padded = async (bytes: number) => Buffer.concat([await plainPhoto().toBuffer()], bytes);

describe('an upload', () => {
  test('is turned upright, scaled to 1600 px, given a thumbnail and stripped of its metadata', async () => {
    const crew = await newCrew();
    const exif = {
      IFD0: { Artist: 'private-name' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 11/1 38/1' },
    };
    const original = await plainPhoto(3200, 2400).withExif(exif).withMetadata({ orientation: 6 }).toBuffer();
    expect(original.includes('private-name')).toBe(true);
    const photo = await crew.upload(Buffer.concat([original, Buffer.from('private-trailer')]));
    expect(photo).toMatchObject({ status: 201, photoWidth: 1200, photoHeight: 1600 });

    for (const [query, width, height] of [
      ['', 1200, 1600],
      ['?size=thumbnail', 480, 640],
    ]) {
      const bytes = await download(crew, photo.photoPath + query);
      const metadata = await sharp(bytes).metadata();
      expect(metadata).toMatchObject({ format: 'jpeg', width, height });
      expect([metadata.exif, bytes.includes('private')]).toEqual([undefined, false]);
    }
    const { headers } = await crew.request(photo.photoPath);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  });

  test.each([
    ['a PNG', () => plainPhoto().png().toBuffer()],
    ['a WebP', () => plainPhoto().webp().toBuffer()],
    ['exactly 5 MB', () => padded(MAX_PHOTO_BYTES)],
  ])('may be %s', async (_name, make) => {
    expect(await (await newCrew()).upload(await make())).toMatchObject({ status: 201, photoWidth: 64 });
  });

  test.each([
    ['text', async () => Buffer.from('not a photo'), 415, 'photo_unreadable'],
    ['empty', async () => Buffer.of(), 415, 'photo_unreadable'],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'photo_unreadable',
    ],
    [
      'half a JPEG',
      async () => (await plainPhoto(1600, 1200).toBuffer()).subarray(0, 5000),
      415,
      'photo_unreadable',
    ],
    ['a byte over 5 MB', () => padded(MAX_PHOTO_BYTES + 1), 413, 'photo_too_large'],
    ['20 MB', () => padded(4 * MAX_PHOTO_BYTES), 413, 'photo_too_large'],
    ['60,000 pixels square', () => pngClaiming(60_000, 60_000), 422, 'photo_dimensions'],
    ['a line 60,000 pixels long', () => pngClaiming(60_000, 1), 422, 'photo_dimensions'],
  ])('is refused if it is %s, and the next one is taken', async (_name, make, status, code) => {
    const crew = await newCrew();
    expect(await crew.upload(await make())).toMatchObject({ status, code });
    expect(await uploadColour(crew, 'red')).toMatchObject({ status: 201 });
  });

  test.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\nno file\r\n--b--\r\n',
    ],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut sho',
    ],
  ])('is refused if its body is not one whole file (%#)', async (type, body) => {
    const response = await (
      await newCrew()
    ).request('/photos', { method: 'POST', headers: { 'content-type': type }, body });
    expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request']);
  });

  test('is stored once, however many retries race, and each user has a limit of their own', async () => {
    const crew = await newCrew();
    const answers = await Promise.all(countTo(UPLOADS_PER_MINUTE).map(() => uploadColour(crew, 'red')));
    expect(new Set(answers.map(({ photoId }) => photoId)).size).toBe(1);
    expect(await filesOf(answers[0]!)).toEqual(['full.jpg', 'thumbnail.jpg']);
    expect(await uploadColour(crew, 'red')).toMatchObject({ code: 'rate_limited' });
    expect(await uploadColour(await newCrew(), 'red')).toMatchObject({ status: 201 });
  });

  test('is swept away a day after its last upload if no message used it', async () => {
    const crew = await newCrew();
    const [unused, sent, retried] = [
      await uploadColour(crew, 'red'),
      await uploadColour(crew, 'green'),
      await uploadColour(crew, 'blue'),
    ];
    await crew.send(crew.threadId, { photoId: sent.photoId });
    now += DAY - HOUR;
    await uploadColour(crew, 'blue');
    now += 2 * HOUR;
    await sweepPhotos(server.app);
    expect((await Promise.all([unused, sent, retried].map(filesOf))).map(({ length }) => length)).toEqual([
      0, 2, 2,
    ]);
    expect(await crew.send(crew.threadId, { photoId: unused.photoId })).toMatchObject({
      code: 'photo_not_found',
    });
  });
});

describe('the purge', () => {
  async function converse() {
    const operator = await createOperator(server.app);
    const [crew, other, desk] = [await newCrew(), await newCrew(), await connectClient(url, operator)];
    const photos = {
      own: await uploadColour(crew, 'red'),
      unsent: await uploadColour(crew, 'green'),
      toCrew: await uploadColour(desk, 'red'),
      toBoth: await uploadColour(desk, 'green'),
      others: await uploadColour(other, 'red'),
    };
    await crew.send(crew.threadId, { text: 'ours', photoId: photos.own.photoId });
    await other.send(other.threadId, { text: 'theirs', photoId: photos.others.photoId });
    await desk.send(crew.threadId, { photoId: photos.toCrew.photoId });
    for (const { threadId } of [crew, other])
      await desk.send(threadId, { text: 'to all', photoId: photos.toBoth.photoId });

    async function purge(userId: string) {
      await purgeChat(server.app, userId);
      await purgeChat(server.app, userId);
      await server.app.db.deleteFrom('users').where('id', '=', userId).execute();
      const rows = (await server.app.db.selectFrom('photos').select('id').execute()).map(({ id }) => id);
      expect((await readdir(server.storage.env.PHOTO_DIR)).sort()).toEqual(rows.sort());
      return Object.entries(photos).flatMap(([name, { photoId }]) => (rows.includes(photoId) ? name : []));
    }
    return { crew, other, operator, purge };
  }

  test('takes a member’s thread and its photo files, and leaves other crews’ as they were', async () => {
    const { crew, other, purge } = await converse();
    const before = await other.history(other.threadId);
    expect(await purge(crew.user.userId)).toEqual(['toBoth', 'others']);
    expect(
      await server.app.db
        .selectFrom('messages')
        .select('id')
        .where('thread_id', '=', crew.threadId)
        .execute(),
    ).toEqual([]);
    expect(await other.history(other.threadId)).toEqual(before);
  });

  test('leaves an operator’s messages as blanks, so that the sequence stays whole', async () => {
    const { crew, operator, purge } = await converse();
    expect(await purge(operator.userId)).toEqual(['own', 'unsent', 'others']);
    const blank = {
      senderRole: 'control',
      senderUserId: null,
      senderName: null,
      text: null,
      photoPath: null,
    };
    expect(await crew.history(crew.threadId)).toMatchObject([
      { seq: 1, text: 'ours' },
      { seq: 2, ...blank },
      { seq: 3, ...blank },
    ]);
  });
});

test('a photo folder that cannot be made stops the server with a clear message', async () => {
  const env = { PHOTO_DIR: `${import.meta.filename}/photos` };
  await expect(createServer({ env, storage: server.storage })).rejects.toThrow('Set PHOTO_DIR');
});
