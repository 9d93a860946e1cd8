import { randomUUID } from 'node:crypto';
import { ApiError } from '@faodoi/core/api/ApiError';
import { expect, test, vi } from 'vitest';
import { createWorld, pass, PHOTO } from './world';

async function whileUploading() {
  const world = await createWorld();
  const phone = await world.startDevice(world.member);
  await phone.say(world.threadId, 'photo', PHOTO);
  return { ...world, phone, upload: phone.uploads[0]! };
}

test('text passes a slow photo, whose 30 s count only while no bytes move', async () => {
  const { phone, upload, threadId, storedTexts } = await whileUploading();
  await phone.say(threadId, 'next photo', PHOTO);
  await phone.say(threadId, 'text');
  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await pass(20_000);
    upload.onSendProgress!(progress);
  }
  await pass(29_000);
  expect(phone.getState().outbox).toMatchObject([
    { status: 'sending', progress: 0.8 },
    { status: 'sending', progress: 0 },
  ]);
  await pass(1000);
  expect(phone.unsent()).toEqual(['photo: failed', 'next photo: failed']);

  await upload.finish();
  await phone.uploads[1]!.finish();
  expect(await storedTexts()).toEqual(['text', 'photo', 'next photo']);
  expect([phone.unsent(), phone.disk.files.size]).toEqual([[], 0]);
});

test('a photo that the system buffered whole gets the time that a weak link needs to drain it', async () => {
  const { phone, upload } = await whileUploading();
  upload.onSendProgress!(1);
  await pass(70_000);
  expect(upload.stallTimeoutMs).toBeGreaterThan(70_000);
  expect(phone.unsent()).toEqual(['photo: sending']);
  await phone.goOffline();
  await pass(30_000);
  expect(phone.unsent()).toEqual(['photo: failed']);
});

test('an upload that broke is tried again without a tap', async () => {
  const { phone, upload, storedTexts } = await whileUploading();
  upload.fail(new ApiError('offline'));
  await pass(1000);
  await phone.uploads[1]!.finish();
  expect(await storedTexts()).toEqual(['photo']);
});

test('a photo that the server keeps failing on shows as failed, however often its bytes were sent', async () => {
  const { phone } = await whileUploading();
  for (let second = 0; second < 60; second++) {
    const upload = phone.uploads.pop();
    upload?.onSendProgress!(1);
    upload?.fail(new ApiError('server_error'));
    await pass(1000);
  }
  expect(phone.unsent()).toEqual(['photo: failed']);
});

test('Retry starts a stalled upload afresh, and Discard ends it and removes the file', async () => {
  const { phone, upload, storedTexts } = await whileUploading();
  await pass(30_000);
  phone.retry(phone.idOf('photo'));
  await pass();
  expect([upload.signal!.aborted, phone.uploads.length]).toEqual([true, 2]);
  await phone.discard(phone.idOf('photo'));
  await phone.uploads[1]!.finish();
  expect([phone.uploads[1]!.signal!.aborted, phone.disk.files.size, await storedTexts()]).toEqual([
    true,
    0,
    [],
  ]);
});

test('a refused photo shows why and does not hold up the next', async () => {
  const { phone, upload, threadId, storedTexts } = await whileUploading();
  await phone.say(threadId, 'good', PHOTO);
  upload.fail(new ApiError('photo_unreadable'));
  await pass();
  await phone.uploads[1]!.finish();
  expect(phone.getState().outbox).toMatchObject([
    { text: 'photo', status: 'failed', refusal: 'photo_unreadable' },
  ]);
  expect(await storedTexts()).toEqual(['good']);
});

test('a photo that was uploaded before a restart is not uploaded again', async () => {
  const { phone, upload, member, startDevice, stored } = await whileUploading();
  await phone.goOffline();
  await upload.finish();
  await phone.stop();
  const restarted = await startDevice(member, phone);
  expect(await stored()).toMatchObject([{ text: 'photo', photoWidth: 1600 }]);
  expect(restarted.uploads).toEqual([]);
});

test('a photo that the server has swept away is uploaded again', async () => {
  const { phone, upload, storedTexts } = await whileUploading();
  await upload.finish(randomUUID());
  await phone.uploads[1]!.finish();
  expect(await storedTexts()).toEqual(['photo']);
});

test('a failed photo that waits its 15 s holds no text back', async () => {
  const { member, threadId, startDevice, storedTexts } = await createWorld();
  const phone = await startDevice(member, { offline: true });
  phone.setViewing(threadId);
  await phone.say(threadId, 'photo', PHOTO);
  await pass(30_000);
  await phone.say(threadId, 'text');
  await phone.goOnline();
  expect([await storedTexts(), phone.uploads.length]).toEqual([['text'], 0]);
  await pass(15_000);
  expect([phone.unsent(), phone.uploads.length]).toEqual([['photo: sending'], 1]);
});

test('a photo that is too large, cannot be saved, or has lost its file says so', async () => {
  const { member, threadId, startDevice } = await createWorld();
  const phone = await startDevice(member, { offline: true });
  expect(await phone.say(threadId, '', { ...PHOTO, bytes: 6_000_000 })).toBe('photo_too_large');
  vi.spyOn(phone.disk.storage, 'set').mockRejectedValueOnce(new Error('disk full'));
  expect(await phone.say(threadId, '', PHOTO)).toBe('not_saved');
  expect(phone.disk.files.size).toBe(0);

  await phone.say(threadId, '', PHOTO);
  phone.disk.files.clear();
  await phone.goOnline();
  expect(phone.getState().outbox).toMatchObject([{ text: null, refusal: 'photo_not_found' }]);
});
