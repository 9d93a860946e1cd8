import { realData } from '../../dev/paths';

/** For `describe.skipIf(!path)`: says why the tests are skipped when the data is not at hand. */
export function realDataOrSkip(relativePath: string) {
  const path = realData(relativePath);
  if (!path) process.stderr.write(`Skipping tests that need ${relativePath}: it is not in DEV_DATA_DIR.\n`);
  return path;
}
