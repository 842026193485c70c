// Renders the launcher, splash and notification icons into the Android and iOS projects.
import { Buffer } from 'node:buffer';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Stoopsweep/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = { '': 1, '@2x': 2, '@3x': 3 };

const BACKGROUND_COLOR = '#40E0D0';
const BRAND_COLORS = { door: '#0B4545', steps: '#FFFFFF', sparkle: '#FFFFFF', glass: '#FFD666' };
const MONOCHROME_COLORS = { door: '#FFFFFF', steps: '#FFFFFF', sparkle: '#FFFFFF', glass: 'none' };

const FANLIGHT_PATH = 'M-8.5-18a8.5 8.5 0 0 1 17 0z';
const DOORKNOB_PATH = 'M5.5-3a2 2 0 1 0 4 0a2 2 0 1 0-4 0z';

function drawSparkle(x, y, radius, color) {
  return `<path transform="translate(${x} ${y}) scale(${radius})" fill="${color}"
    d="M0-1Q.16-.16 1 0Q.16 .16 0 1Q-.16 .16-1 0Q-.16-.16 0-1z"/>`;
}

/** Draws a door above a swept stoop, within a radius of 45 units around the origin. */
function drawMark({ door, steps, sparkle, glass }) {
  return `
    <rect x="-10" y="-27" width="20" height="28" rx="4" fill="${glass}"/>
    <path fill="${door}" fill-rule="evenodd"
      d="M-15 6V-18a15 15 0 0 1 30 0V6q0 2-2 2H-13q-2 0-2-2z${FANLIGHT_PATH}${DOORKNOB_PATH}"/>
    <g stroke="${steps}" stroke-width="6" stroke-linecap="round">
      <path d="M-16 13H16M-22 21H22M-28 29H28"/>
    </g>
    ${drawSparkle(27, -19, 9, sparkle)}${drawSparkle(-26, -4, 6, sparkle)}`;
}

const MARK = drawMark(BRAND_COLORS);
const MONOCHROME_MARK = drawMark(MONOCHROME_COLORS);
const ROUND_ICON = `<circle r="54" fill="${BACKGROUND_COLOR}"/>${MARK}`;

/** Writes the central `viewBoxSize` units of `content` as a square PNG. */
async function writeIcon(path, { content, viewBoxSize, pixelSize, isOpaque = false }) {
  const origin = -viewBoxSize / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">${content}</svg>`;
  await mkdir(dirname(path), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: BACKGROUND_COLOR })
    .png({ compressionLevel: 9 })
    .toFile(path);
}

// Android masks adaptive and splash icons to their central two thirds.
const ANDROID_ICONS = [
  { type: 'mipmap', name: 'ic_launcher', content: ROUND_ICON, viewBoxSize: 116, sizeDp: 48 },
  { type: 'mipmap', name: 'ic_launcher_foreground', content: MARK, viewBoxSize: 162, sizeDp: 108 },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    content: MONOCHROME_MARK,
    viewBoxSize: 162,
    sizeDp: 108,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    content: MONOCHROME_MARK,
    viewBoxSize: 76,
    sizeDp: 24,
  },
  {
    type: 'drawable',
    name: 'splashscreen_logo',
    content: ROUND_ICON,
    viewBoxSize: 196,
    sizeDp: 288,
  },
];

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { type, name, sizeDp, ...icon } of ANDROID_ICONS) {
    const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
    await writeIcon(path, { ...icon, pixelSize: sizeDp * scale });
  }
}

for (const [suffix, scale] of Object.entries(IOS_SCALES)) {
  const path = `${IOS_ASSETS}/SplashScreenLogo.imageset/image${suffix}.png`;
  await writeIcon(path, { content: ROUND_ICON, viewBoxSize: 110, pixelSize: 160 * scale });
}

// The App Store rejects an icon with an alpha channel.
await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`, {
  content: MARK,
  viewBoxSize: 96,
  pixelSize: 1024,
  isOpaque: true,
});
