// A browser has no keychain. Local storage is shared by the site's tabs, so all of them are the same user.
const KEY = 'faodoi.signIn';

export async function readTokenRecord(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeTokenRecord(record: string): Promise<void> {
  localStorage.setItem(KEY, record);
}

export function watchTokenRecord(onChange: () => void): () => void {
  // A page that comes back from the browser's back-forward cache has missed its storage events.
  const events = ['storage', 'pageshow'];
  events.forEach((event) => window.addEventListener(event, onChange));
  return () => events.forEach((event) => window.removeEventListener(event, onChange));
}
