// One user's chat in IndexedDB, a record per message and photo, so that two tabs never overwrite each other.
import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { ChatFolder } from './chatFolder';

type Shelf = 'records' | 'unsent' | 'shown';

const database = createStore('faodoi-chat', 'entries');
const JPEG = { type: 'image/jpeg' };
/** By user and photo. */
const addresses = new Map<string, string>();

/** An array sorts after every string, so this spans all keys that start with `prefix`. */
function under(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

async function namesUnder(...prefix: string[]): Promise<string[]> {
  const keys = await database('readonly', (store) => promisifyRequest(store.getAllKeys(under(...prefix))));
  return (keys as string[][]).flatMap((key) => key.slice(prefix.length));
}

export function openChatFolder(userId: string): ChatFolder {
  const created = set(['owners', userId], true, database);
  const read = <Value>(shelf: Shelf, name: string): Promise<Value | undefined> =>
    get<Value>([userId, shelf, name], database);

  async function write(shelf: Shelf, name: string, value: unknown): Promise<void> {
    await created;
    await database('readwrite', (store) => {
      // Another tab may have logged out a moment ago.
      const owner = store.getKey(['owners', userId]);
      owner.onsuccess = () =>
        owner.result ? store.put(value, [userId, shelf, name]) : store.transaction.abort();
      return promisifyRequest(store.transaction);
    });
  }

  function addressOf(name: string, photo: Blob): string {
    const address = addresses.get(userId + name) ?? URL.createObjectURL(photo);
    addresses.set(userId + name, address);
    return address;
  }

  async function put(name: string, jpeg: ArrayBuffer): Promise<string> {
    const photo = new File([jpeg], name, JPEG);
    // With no room left, the photo is still shown.
    await write('shown', name, photo).catch(() => {});
    return addressOf(name, photo);
  }

  return {
    storage: {
      keys: () => created.then(() => namesUnder(userId, 'records')),
      get: (key) => read<string>('records', key),
      set: (key, value) => write('records', key, value),
      remove: (key) => del([userId, 'records', key], database),
    },
    photos: {
      // As bytes, because a private window in Safari stores no blobs.
      keep: async (clientId, uri) => write('unsent', clientId, await (await fetch(uri)).arrayBuffer()),
      async formData(clientId) {
        const jpeg = await read<ArrayBuffer>('unsent', clientId);
        if (!jpeg) return null;
        const body = new FormData();
        body.append('photo', new File([jpeg], 'photo.jpg', JPEG));
        return body;
      },
      remove: (clientId) => del([userId, 'unsent', clientId], database),
    },
    cache: {
      put,
      async find(name) {
        const [photo, unsent] = await Promise.all([
          read<File>('shown', name),
          read<ArrayBuffer>('unsent', name),
        ]);
        if (photo) return addressOf(name, photo);
        return unsent ? put(name, unsent) : null;
      },
      async keepNewest(count) {
        const photos: File[] = await database('readonly', (store) =>
          promisifyRequest(store.getAll(under(userId, 'shown'))),
        );
        photos.sort((a, b) => b.lastModified - a.lastModified);
        const oldKeys = photos.slice(count).map(({ name }) => [userId, 'shown', name]);
        await delMany(oldKeys, database);
      },
    },
  };
}

export function removeChatFolder(userId: string): Promise<void> {
  for (const [key, address] of addresses) {
    if (!key.startsWith(userId)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(key);
  }
  return database('readwrite', (store) => {
    store.delete(['owners', userId]);
    store.delete(under(userId));
    return promisifyRequest(store.transaction);
  });
}
