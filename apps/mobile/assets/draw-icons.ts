// Draws every icon of the app. Run `npm run icons -w @taxi/mobile` after a change, and commit the pictures.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { PNG } from 'pngjs';
import { livery } from '../src/ui/theme/tokens';

const CLEAR = '#00000000';

interface Icon {
  path: string;
  size: number;
  /** The chequer's width, as a share of the picture's. */
  share: number;
  ink?: string;
  ground?: string;
}

const ICONS: Icon[] = [
  { path: 'assets/icons/app.png', size: 1024, share: 0.58 },
  // Android crops these to a shape of its choice; only a circle of 61 % of the width is sure to stay.
  { path: 'assets/icons/adaptive.png', size: 1024, share: 0.41, ground: CLEAR },
  { path: 'assets/icons/splash.png', size: 600, share: 0.6, ground: CLEAR },
  // Android tints this one, from its transparency alone.
  { path: 'assets/icons/notification.png', size: 96, share: 0.75, ink: '#FFFFFF', ground: CLEAR },
  { path: 'assets/icons/favicon.png', size: 48, share: 0.75 },
  { path: 'public/icons/icon-192.png', size: 192, share: 0.6 },
  { path: 'public/icons/icon-512.png', size: 512, share: 0.6 },
  { path: 'public/icons/maskable-512.png', size: 512, share: 0.5 },
  { path: 'public/icons/apple-touch-icon.png', size: 180, share: 0.58 },
];

const rgba = (colour: string) => Buffer.from(colour.slice(1).padEnd(8, 'F'), 'hex');

function draw({ size, share, ink = livery.accent, ground = livery.frame }: Icon): Buffer {
  const square = 2 * Math.round((size * share) / 6);
  const margin = (size - 3 * square) / 2;
  const picture = new PNG({ width: size, height: size });
  picture.data.fill(rgba(ground));
  for (let y = 0; y < 3 * square; y++) {
    for (let column = Math.floor(y / square) % 2; column < 3; column += 2) {
      const start = 4 * ((margin + y) * size + margin + column * square);
      picture.data.fill(rgba(ink), start, start + 4 * square);
    }
  }
  // The App Store refuses an icon with an alpha channel.
  return PNG.sync.write(picture, { colorType: ground === CLEAR ? 6 : 2 });
}

for (const icon of ICONS) {
  const file = new URL(`../${icon.path}`, import.meta.url).pathname;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, draw(icon));
}
