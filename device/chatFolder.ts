// All that the chat keeps on this device for one user: a file per record and per photo.
import type { ChatStorage, PhotoFiles } from '@faodoi/core/chat/ports';
import { Directory, File, Paths } from 'expo-file-system';

/** Photos as they are shown. Any of them may be dropped, and fetched again. */
export interface PhotoCache {
  /** An address that an image can show. An unsent photo is found under its `clientId`. */
  find(name: string): Promise<string | null>;
  put(name: string, jpeg: ArrayBuffer): Promise<string>;
  keepNewest(count: number): Promise<void>;
}

export interface ChatFolder {
  storage: ChatStorage;
  photos: PhotoFiles;
  cache: PhotoCache;
}

const ROOT = 'chat';
const ENSURE = { intermediates: true, idempotent: true };

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Nothing can be written to it once `removeChatFolder` has run, so a late save leaves nothing behind. */
export function openChatFolder(userId: string): ChatFolder {
  const home = new Directory(Paths.document, ROOT, userId);
  const records = new Directory(home, 'records');
  const replacements = new Directory(home, 'replacements');
  const unsent = new Directory(home, 'unsent');
  const shown = new Directory(Paths.cache, ROOT, userId);
  const unsentFile = (clientId: string): File => new File(unsent, `${clientId}.jpg`);
  const created = (async () => [records, replacements, unsent].forEach((folder) => folder.create(ENSURE)))();

  function writeWhole(target: File, content: string | Uint8Array): File {
    if (!home.exists) throw new Error('The chat folder has been removed');
    const file = new File(home, 'partial');
    file.write(content);
    file.moveSync(target, { overwrite: true });
    return file;
  }

  function shownFile(name: string): File {
    // The system empties the cache whenever it likes.
    if (home.exists) shown.create(ENSURE);
    return new File(shown, `${name}.jpg`);
  }

  // A move deletes its target first. So a new value waits whole in a second folder, where a kill cannot lose it.
  const copiesOf = (key: string): File[] => [new File(replacements, key), new File(records, key)];
  return {
    storage: {
      async keys() {
        await created;
        return [...new Set([...replacements.list(), ...records.list()].map(({ name }) => name))];
      },
      get: async (key) =>
        copiesOf(key)
          .find(({ exists }) => exists)
          ?.textSync(),
      set: async (key, value) =>
        writeWhole(new File(replacements, key), value).moveSync(new File(records, key), { overwrite: true }),
      remove: async (key) => copiesOf(key).reverse().forEach(erase),
    },
    photos: {
      keep: (clientId, uri) => new File(uri).copy(unsentFile(clientId)),
      async formData(clientId) {
        const { exists, uri } = unsentFile(clientId);
        if (!exists) return null;
        const body = new FormData();
        // React Native streams a part that names a file.
        body.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
        return body;
      },
      remove: async (clientId) => erase(unsentFile(clientId)),
    },
    cache: {
      async find(name) {
        const file = shownFile(name);
        if (!file.exists && unsentFile(name).exists) writeWhole(file, unsentFile(name).bytesSync());
        return file.exists ? file.uri : null;
      },
      put: async (name, jpeg) => writeWhole(shownFile(name), new Uint8Array(jpeg)).uri,
      async keepNewest(count) {
        if (!shown.exists) return;
        const files = shown.list().map((file) => ({ file, savedAt: file.info().modificationTime ?? 0 }));
        files.sort((a, b) => b.savedAt - a.savedAt);
        files.slice(count).forEach(({ file }) => erase(file));
      },
    },
  };
}

export async function removeChatFolder(userId: string): Promise<void> {
  // The picker and the resizer leave their copies here when the app is killed over a preview.
  for (const leftovers of ['ImagePicker', 'ImageManipulator']) erase(new Directory(Paths.cache, leftovers));
  erase(new Directory(Paths.cache, ROOT, userId));
  erase(new Directory(Paths.document, ROOT, userId));
}
