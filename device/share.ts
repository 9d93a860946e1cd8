// Hands text or a file to the system's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** In pieces, because a week's export is too large for one string on a cheap phone. */
  chunks: AsyncIterable<string>;
}

/** Resolves to whether a share sheet opened. What the user then does with it is theirs to know. */
export async function shareText(text: string): Promise<boolean> {
  await Share.share({ message: text });
  return true;
}

export async function shareFile({ name, mimeType, chunks }: OutgoingFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  for await (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType });
}
