// Large things kept for the next visit, in IndexedDB.
import { createStore, get, set } from 'idb-keyval';

const kept = createStore('faodoi-kept', 'files');

export async function readKeptBytes(name: string): Promise<Uint8Array | null> {
  return (await get<Uint8Array>(name, kept)) ?? null;
}

export async function readKeptText(name: string): Promise<string | null> {
  return (await get<string>(name, kept)) ?? null;
}

export async function keepFile(name: string, content: string | Uint8Array): Promise<void> {
  await set(name, content, kept);
}
