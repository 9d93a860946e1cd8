import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { openChatFolder, removeChatFolder } from '../../../device/chatFolder';

test.each([1, 2])('a kill in the middle of move %i of a rewrite leaves the record whole', async (fatal) => {
  const { storage } = openChatFolder(`killed-${fatal}`);
  await storage.set('report', 'old');
  const move = File.prototype.moveSync;
  const moving = jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
    if (moving.mock.calls.length < fatal) return move.call(this, target, options);
    if (target.exists) target.delete();
    throw new Error('Killed');
  });
  await expect(storage.set('report', 'new')).rejects.toThrow('Killed');
  moving.mockRestore();

  expect(await storage.keys()).toEqual(['report']);
  expect(await storage.get('report')).toBe(fatal === 1 ? 'old' : 'new');
  await storage.remove('report');
  expect(await storage.keys()).toEqual([]);
});

test('a removed folder takes no late write, and another user’s is untouched', async () => {
  const [leaving, staying] = [openChatFolder('leaving'), openChatFolder('staying')];
  await Promise.all([leaving, staying].map(({ storage }) => storage.set('report', 'text')));
  await removeChatFolder('leaving');
  await expect(leaving.storage.set('draft', 'late')).rejects.toThrow();
  await expect(leaving.cache.put('photo', new ArrayBuffer(4))).rejects.toThrow();
  expect(await openChatFolder('leaving').storage.keys()).toEqual([]);
  expect(await staying.storage.get('report')).toBe('text');
});

test('trimming the photo cache drops the oldest, and never an unsent photo', async () => {
  const { cache, photos } = openChatFolder('trimmed');
  await photos.keep('unsent', await cache.put('old', new ArrayBuffer(4)));
  await cache.find('unsent');
  const newest = await cache.put('new', new ArrayBuffer(4));
  await cache.keepNewest(1);
  expect(await Promise.all(['old', 'new', 'unsent'].map(cache.find))).toEqual([
    null,
    newest,
    expect.any(String),
  ]);
});
