// Large things kept for the next start, as files: the key-value store is too small for them.
import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which Android empties when a cheap phone runs short of space.
const folder = (): Directory => new Directory(Paths.document, 'kept');

export async function readKeptBytes(name: string): Promise<Uint8Array | null> {
  const file = new File(folder(), name);
  return file.exists ? file.bytes() : null;
}

export async function readKeptText(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : null;
}

/** Written aside and then moved, so that a kill in mid-write leaves no half file. */
export async function keepFile(name: string, content: string | Uint8Array): Promise<void> {
  const draft = new File(folder(), `${name}.part`);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(content);
  draft.moveSync(new File(folder(), name), { overwrite: true });
}
