// Draws every icon from the one mark. Run `npx tsx scripts/icons.ts` after changing it, and commit the results.
import { join } from 'node:path';
import sharp from 'sharp';
import { palettes } from '../theme/palettes';
import { PROJECT_DIR } from './expo';

const MARK = join(PROJECT_DIR, 'assets/brand/mark.svg');
const NAVY = palettes.dark.card;
const CLEAR = '#00000000';

/** `share` is the mark's width as a share of the icon's; launchers crop adaptive and maskable icons. */
const ICONS = [
  { file: 'assets/brand/icon.png', size: 1024, share: 0.74, ground: NAVY },
  { file: 'assets/brand/adaptive-icon.png', size: 1024, share: 0.48, ground: CLEAR },
  { file: 'assets/brand/splash.png', size: 1024, share: 0.66, ground: CLEAR },
  { file: 'assets/brand/notification.png', size: 96, share: 0.9, ground: CLEAR },
  { file: 'assets/brand/favicon.png', size: 48, share: 0.9, ground: NAVY },
  { file: 'assets/brand/badge.png', size: 192, share: 0.74, ground: NAVY },
  { file: 'public/icon-192.png', size: 192, share: 0.74, ground: NAVY },
  { file: 'public/icon-512.png', size: 512, share: 0.62, ground: NAVY },
];

for (const { file, size, share, ground } of ICONS) {
  const mark = await sharp(MARK, { density: 144 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: ground } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(join(PROJECT_DIR, file));
}
