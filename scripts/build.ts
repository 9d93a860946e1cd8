// `npm run build`: everything that a deployment needs, in dist/.
import { join } from 'node:path';
import { PROJECT_DIR } from './expo';
import { buildRelease } from './release';

console.log('Building the server and the web app…');
await buildRelease(join(PROJECT_DIR, 'dist'));
console.log('Built dist/. Run it with `npm start`, or see docs/deploying.md.');
