// Hands text or a file to the system's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Writes it in pieces, because a week's export is too large for one string on a cheap phone. */
  fill(write: (chunk: string) => void): Promise<void>;
}

/** Shared links lead to the web app, which the server serves, so they open for people without this app too. */
export function linkOrigin(apiUrl: string): string {
  return apiUrl;
}

/** Resolves to whether a share sheet opened. What the user then does with it is theirs to know. */
export function shareText(text: string): Promise<boolean> {
  return Share.share({ message: text }).then(
    () => true,
    () => false,
  );
}

export async function shareFile({ name, mimeType, fill }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  await fill((chunk) => file.write(chunk, { append: true }));
  await shareAsync(file.uri, { mimeType });
}
