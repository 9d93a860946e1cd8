// A drawn picture of fire on a ridge, for the seeded conversations, the tests and the benchmarks.
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1600, 1200];
const RIDGE = 'M0 800 Q260 560 520 680 T1040 640 T1600 760';

const SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8d9bb0"/><stop offset=".6" stop-color="#f0c79a"/></linearGradient>
  <filter id="haze" filterUnits="userSpaceOnUse" x="400" y="0" width="1200" height="950"><feGaussianBlur stdDeviation="36"/></filter>
  <rect width="100%" height="100%" fill="url(#sky)"/>
  <circle cx="330" cy="330" r="70" fill="#ffe2b8"/>
  <path d="M0 620 Q300 430 640 560 T1200 480 T1600 560 V1200 H0Z" fill="#76808c"/>
  <path d="M620 720 Q700 380 1020 90 L1500 60 Q1100 340 1060 660Z" fill="#5d5652" opacity=".75" filter="url(#haze)"/>
  <path d="${RIDGE} V1200 H0Z" fill="#3c4a3a"/>
  <path d="M560 740 Q780 840 1060 690" fill="none" stroke="#ff6a1a" stroke-width="70" filter="url(#haze)"/>
  <path d="M560 740 Q780 840 1060 690" fill="none" stroke="#ffc247" stroke-width="12" stroke-linecap="round" stroke-dasharray="46 18 14 20"/>
  <path d="M0 1010 Q420 860 860 1020 T1600 960 V1200 H0Z" fill="#222d22"/>
</svg>`;

/** A 1600 px JPEG with grain, so that it weighs about what a camera's does. */
export function drawFirePhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 16 } as const;
  const grain = { create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'grey', noise } } as const;
  return sharp(Buffer.from(SCENE))
    .composite([{ input: grain, blend: 'overlay' }])
    .jpeg({ quality: 80 })
    .toBuffer();
}
