import type { OutgoingFile } from './share';

const DOWNLOAD_START_MS = 60_000;

export function linkOrigin(): string {
  return window.location.origin;
}

/** Resolves to false where the browser has no share sheet, as on most desktops. */
export async function shareText(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    // The user closed the sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

/** A browser's way to hand over a file is to download it. */
export async function shareFile({ name, mimeType, fill }: OutgoingFile): Promise<void> {
  const parts: Blob[] = [];
  await fill((chunk) => parts.push(new Blob([chunk])));
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
