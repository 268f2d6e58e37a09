// Draws the app's mark into apps/mobile/assets: a beat on its baseline, in the recovery ring.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const mark = `
  <circle r="31" stroke="#26262E" stroke-width="9" />
  <path d="M0-31A31 31 0 1 1-29.1-10.6" stroke="#D2F34B" stroke-width="9" />
  <path d="M-16 1H-9L-4 10L4-10L9 1H16" stroke="#F5F5F7" stroke-width="4.5" stroke-linejoin="round" />`;

const canvas = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="#000" />`;

const pictures = [
  { name: 'icon', size: 1024, scale: 1, ground: canvas(0) },
  // Android masks an adaptive icon down to the middle 61% of the picture.
  { name: 'mark', size: 1024, scale: 0.7, ground: '' },
  { name: 'favicon', size: 96, scale: 1.2, ground: canvas(22) },
];

for (const { name, size, scale, ground } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${ground}<g transform="scale(${scale})" fill="none" stroke-linecap="round">${mark}</g>
  </svg>`;
  writeFileSync(`apps/mobile/assets/${name}.png`, new Resvg(svg).render().asPng());
}
