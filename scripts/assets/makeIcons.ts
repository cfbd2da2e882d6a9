/** Draws the app's icon, a drop that wears a martial-arts belt, in each size that is needed. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { fromRoot } from '../lib/paths';

interface Icon {
  file: string;
  pixels: number;
  ground: keyof typeof grounds;
  /** Launchers that cut an icon to their own shape need the mark well inside it. */
  markScale: number;
}

const BRAND = '#0b6b78';
const FLUID = '#9fd8ea';
const INK = '#14232b';

const grounds = {
  none: '',
  square: `<rect x="-50" y="-50" width="100" height="100" fill="${BRAND}"/>`,
  rounded: `<rect x="-50" y="-50" width="100" height="100" rx="22" fill="${BRAND}"/>`,
};

const DROP = 'M0-37C7-24 26-7 26 11A26 26 0 0 1-26 11C-26-7-7-24 0-37Z';

function belt(colour: string, outline: string): string {
  return `
    <g fill="${colour}" stroke="${outline}" stroke-width="1.2" stroke-linejoin="round">
      <path d="M-28 3Q0 8 28 3V11Q0 16-28 11Z" stroke="none"/>
      <path d="M-4 9-15 24-9 28 1 13Z"/>
      <path d="M4 9 15 24 9 28-1 13Z"/>
      <rect x="-5.5" y="3.5" width="11" height="12" rx="3"/>
    </g>`;
}

const colourMark = `
  <clipPath id="drop"><path d="${DROP}"/></clipPath>
  <g clip-path="url(#drop)">
    <rect x="-30" y="-40" width="60" height="50" fill="#fff"/>
    <rect x="-30" y="8" width="60" height="32" fill="${FLUID}"/>
    ${belt(INK, FLUID)}
  </g>`;

/** Android's themed icons keep only the outline, so there the belt is cut out of the drop. */
const stencilMark = `
  <mask id="belt"><path d="${DROP}" fill="#fff"/>${belt('#000', '#fff')}</mask>
  <path d="${DROP}" fill="#fff" mask="url(#belt)"/>`;

function draw({ file, pixels, ground, markScale }: Icon, mark = colourMark): void {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
      ${grounds[ground]}<g transform="scale(${markScale})">${mark}</g>
    </svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(fromRoot(file), image.render().asPng());
}

const adaptive = { pixels: 1024, ground: 'none', markScale: 0.66 } as const;

draw({ file: 'assets/icons/icon.png', pixels: 1024, ground: 'square', markScale: 1 });
draw({ file: 'assets/icons/splash.png', pixels: 1024, ground: 'none', markScale: 1 });
draw({ file: 'assets/icons/adaptive-foreground.png', ...adaptive });
draw({ file: 'assets/icons/adaptive-monochrome.png', ...adaptive }, stencilMark);
draw({ file: 'public/icons/favicon.png', pixels: 64, ground: 'rounded', markScale: 1.15 });
draw({ file: 'public/icons/apple-touch-icon.png', pixels: 180, ground: 'square', markScale: 1 });
draw({ file: 'public/icons/icon-192.png', pixels: 192, ground: 'rounded', markScale: 1 });
draw({ file: 'public/icons/icon-512.png', pixels: 512, ground: 'rounded', markScale: 1 });
draw({ file: 'public/icons/maskable-512.png', pixels: 512, ground: 'square', markScale: 0.85 });
