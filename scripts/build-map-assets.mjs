// Generates the committed map assets: pin images from the SVG below, and label glyphs from Roboto.
import { Buffer } from 'node:buffer';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import fontnik from 'fontnik';
import sharp from 'sharp';

const projectRoot = path.resolve(import.meta.dirname, '..');
const pinDirectory = path.join(projectRoot, 'src/assets/pins');
const glyphDirectory = path.join(projectRoot, 'native-assets/map/glyphs');
const robotoDirectory = path.dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/roboto/package.json'),
);

// Must match PIN_IMAGE_SCALE in src/components/map/pinImages.ts.
const PIN_IMAGE_SCALE = 3;
const SVG_BASE_DENSITY = 72;

const FONT_FILES = {
  'Roboto-Medium': '500Medium/Roboto_500Medium.ttf',
  'Roboto-Bold': '700Bold/Roboto_700Bold.ttf',
};

// Each symbol is drawn in a 24 x 24 box with `foreground` on `background`.
function drawTrashBag(foreground, background) {
  return `
    <path fill="${foreground}" stroke="${foreground}" stroke-width="0.8" d="M11 6 7 2.6l3.3-1L12 4l2.2-2.8 3.2 1.9L13 6Z"/>
    <path fill="${foreground}" d="M10.3 7.4h3.4c3.2 1.7 5.7 4.7 6.3 8.3.2 1.3.1 2.3.7 3.6.6 1.4-.3 2.5-1.8 2.5-2.4 0-4.4.5-6.9.5s-4.5-.5-6.9-.5c-1.5 0-2.4-1.1-1.8-2.5.6-1.3.5-2.3.7-3.6.6-3.6 3.1-6.6 6.3-8.3Z"/>
    <path fill="none" stroke="${background}" stroke-width="1.3" d="M10.6 10.2c-1.4 1.3-2.3 2.9-2.6 4.9M13.5 10.2c.8.9 1.3 1.8 1.6 2.9"/>`;
}

function drawWarning(foreground, background) {
  return `
    <path fill="${foreground}" stroke="${foreground}" stroke-width="3.4" d="M12 3.6 20.6 18.4H3.4Z"/>
    <path stroke="${background}" stroke-width="2.3" d="M12 8.4v4.4M12 16.4v.01"/>`;
}

function drawCalendar(foreground, background) {
  return `
    <rect x="3" y="4" width="18" height="17.5" rx="3.5" fill="${foreground}"/>
    <path stroke="${foreground}" stroke-width="2.2" d="M8 2.2v3M16 2.2v3"/>
    <path stroke="${background}" stroke-width="1.4" d="M2.5 9.2h19"/>
    <path stroke="${background}" stroke-width="2.4" d="M7.8 13.2v.01M12 13.2v.01M16.2 13.2v.01M7.8 17.3v.01M12 17.3v.01"/>`;
}

function drawClock(foreground) {
  return `
    <g fill="none" stroke="${foreground}" stroke-width="2.2">
      <circle cx="12" cy="12" r="9"/><path d="M12 7v5.2l3.4 2"/>
    </g>`;
}

const PINS = {
  cleanup: { drawSymbol: drawTrashBag, background: '#008B8B', foreground: '#FFFFFF' },
  report: { drawSymbol: drawWarning, background: '#E2600F', foreground: '#FFFFFF' },
  'claimed-report': { drawSymbol: drawWarning, background: '#A08C7E', foreground: '#FFFFFF' },
  event: { drawSymbol: drawCalendar, background: '#6C55E6', foreground: '#FFFFFF' },
  pending: { drawSymbol: drawClock, background: '#FFD666', foreground: '#5C4100' },
};

/** The pin is 52 x 60 points. Its head is centered at (26, 24) and its tip is at (26, 56). */
function drawPin({ drawSymbol, background, foreground }) {
  const outline = 'M26 54.5 11.5 38.5a20.5 20.5 0 1 1 29 0Z';
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="52" height="60" stroke-linecap="round" stroke-linejoin="round">
      <filter id="blur" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="1.5"/></filter>
      <path d="${outline}" stroke="#000" stroke-width="2" opacity="0.3" transform="translate(0 1.5)" filter="url(#blur)"/>
      <path d="${outline}" fill="${background}" stroke="#FFFFFF" stroke-width="3"/>
      <g transform="translate(13.4 11.4) scale(1.05)">${drawSymbol(foreground, background)}</g>
    </svg>`;
}

async function writePinImages() {
  await mkdir(pinDirectory, { recursive: true });
  for (const [name, pin] of Object.entries(PINS)) {
    await sharp(Buffer.from(drawPin(pin).trim()), { density: SVG_BASE_DENSITY * PIN_IMAGE_SCALE })
      .png()
      .toFile(path.join(pinDirectory, `${name}.png`));
  }
}

/** Writes the range 0-255 only: `build-tiles` restricts every label to Latin-1. */
async function writeGlyphs() {
  for (const [fontName, fontFile] of Object.entries(FONT_FILES)) {
    const font = await readFile(path.join(robotoDirectory, fontFile));
    const glyphs = await promisify(fontnik.range)({ font, start: 0, end: 255 });
    await mkdir(path.join(glyphDirectory, fontName), { recursive: true });
    await writeFile(path.join(glyphDirectory, fontName, '0-255.pbf'), glyphs);
  }
  await copyFile(path.join(robotoDirectory, 'LICENSE_FONT'), path.join(glyphDirectory, 'OFL.txt'));
}

await writePinImages();
await writeGlyphs();
