import { join } from 'node:path';
import { exportWebApp, PROJECT_DIR } from '../../scripts/expo';

export const WEB_DIR = join(PROJECT_DIR, 'var/test/web');

/** Browser tests use the production web bundle, exported once for the whole run. */
export default function setup() {
  return exportWebApp(WEB_DIR);
}
