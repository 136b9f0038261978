// Draws the app's icons from apps/mobile/assets/icon.svg. Run it after changing that file.
import { readFileSync, writeFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { fromRoot } from './paths.ts';

const GROUND = '#A85A3A';
const ICONS = [
  { name: 'icon', size: 1024, radius: 0, markScale: 1.1 },
  // Android masks all but the middle two thirds, and supplies the ground itself.
  { name: 'icon-foreground', size: 1024, radius: null, markScale: 0.8 },
  { name: 'splash', size: 512, radius: 256, markScale: 1 },
  { name: 'favicon', size: 96, radius: 20, markScale: 1.3 },
];

const assets = fromRoot('apps/mobile/assets');
const mark = await loadImage(readFileSync(`${assets}/icon.svg`));
for (const { name, size, radius, markScale } of ICONS) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  if (radius !== null) {
    context.fillStyle = GROUND;
    context.roundRect(0, 0, size, size, radius);
    context.fill();
  }
  const side = size * markScale;
  context.drawImage(mark, (size - side) / 2, (size - side) / 2, side, side);
  writeFileSync(`${assets}/${name}.png`, canvas.toBuffer('image/png'));
}
