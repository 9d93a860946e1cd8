// MapLibre reads the files that ship with the app by address, so each must be a real file on the phone.
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import latin from '../assets/basemap/glyphs/0-255.pbf';
import accented from '../assets/basemap/glyphs/256-511.pbf';
import thai from '../assets/basemap/glyphs/3584-3839.pbf';
import punctuation from '../assets/basemap/glyphs/8192-8447.pbf';

const GLYPHS_BY_FIRST_CODE: Record<number, number> = {
  0: latin,
  256: accented,
  3584: thai,
  8192: punctuation,
};
const RANGE_LENGTH = 256;
const LAST_CODE = 0xffff;

export async function fileAddress(bundled: number): Promise<string> {
  // In an Android release a picture is a resource with no path, which `fromModule` counts as downloaded.
  // An Asset of our own copies it out like any other file.
  const { name, type, hash, uri } = Asset.fromModule(bundled);
  return (await new Asset({ name, type, hash, uri }).downloadAsync()).localUri!;
}

/**
 * The address of the glyphs for letters outside our fonts. MapLibre Native never finishes a tile whose glyphs
 * fail to load, so every range gets a file, and one emoji or Burmese name costs only its own letters.
 */
export async function glyphTemplate(fonts: readonly string[]): Promise<string | undefined> {
  const root = new Directory(Paths.document, 'map-glyphs');
  for (const font of fonts) {
    const folder = new Directory(root, font);
    const rangeFile = (first: number): File => new File(folder, `${first}-${first + RANGE_LENGTH - 1}.pbf`);
    if (rangeFile(LAST_CODE + 1 - RANGE_LENGTH).exists) continue;
    folder.create({ intermediates: true, idempotent: true });
    for (let first = 0; first < LAST_CODE; first += RANGE_LENGTH) {
      const bundled = GLYPHS_BY_FIRST_CODE[first];
      rangeFile(first).write(bundled === undefined ? '' : await new File(await fileAddress(bundled)).bytes());
    }
  }
  return `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}
