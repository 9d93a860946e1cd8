import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { PROJECT_DIR } from '../scripts/expo';

/** Where dev keeps what it makes. Production never looks here. */
export const DEV_WORK_DIR = resolve(PROJECT_DIR, 'var/dev');

/** The path of a file or folder of real data, if `DEV_DATA_DIR` has it. */
export function realData(relativePath: string): string | undefined {
  const path = resolve(PROJECT_DIR, process.env.DEV_DATA_DIR ?? '../shared/data', relativePath);
  return existsSync(path) ? path : undefined;
}
