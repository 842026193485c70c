const WALL_COLORS = ['#C97B63', '#F2C078', '#8E80E8', '#E39B73'];

let captureCount = 0;

function drawBag(x: number, scale: number, color: string): string {
  return `<path transform="translate(${x} 252) scale(${scale})" fill="${color}"
    d="M-30 0q-16 0-14-24q3-36 36-50l-10-18 13 5 5-8 5 8 13-5-10 18q33 14 36 50q2 24-14 24z"/>`;
}

/** Returns the SVG markup of a 2,400 px drawing of bags by a stoop, in the next wall color. */
export function drawCameraScene(): string {
  const wallColor = WALL_COLORS[captureCount % WALL_COLORS.length];
  captureCount += 1;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 400 300">
    <rect width="400" height="200" fill="${wallColor}"/>
    <rect y="200" width="400" height="100" fill="#D9DEDD"/>
    <rect y="276" width="400" height="24" fill="#6F7B7D"/>
    <path d="M52 140V62a30 30 0 0 1 60 0v78z" fill="#0B4545"/>
    <path d="M44 140h76v22h10v22h10v24H24v-24h10v-22h10z" fill="#8A4F3D"/>
    <rect x="180" y="36" width="56" height="88" rx="28" fill="#FFF6E3"/>
    <rect x="290" y="36" width="56" height="88" rx="28" fill="#FFF6E3"/>
    <ellipse cx="222" cy="252" rx="104" ry="9" fill="#BFC7C6"/>
    ${drawBag(218, 1.15, '#1F2A2D')}${drawBag(160, 0.8, '#008B8B')}${drawBag(280, 0.9, '#0B4545')}
  </svg>`;
}

/** Returns the simulated camera's picture as a data URI. */
export function captureCameraScene(): string {
  return `data:image/svg+xml,${encodeURIComponent(drawCameraScene())}`;
}
