import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { type Hue, useIllustrationPalette } from './palette';

const WIDTH = 96;
const GROUND_FLOOR_HEIGHT = 92;
const FLOOR_HEIGHT = 42;
const WINDOW_OFFSETS = [13, 40, 67];

interface ArchedWindowProps {
  x: number;
  /** The y coordinate of the sill. */
  y: number;
  hue: Hue;
}

export function ArchedWindow({ x, y, hue }: ArchedWindowProps): ReactElement {
  const palette = useIllustrationPalette();
  const litShare = useTheme().scheme === 'dark' ? 4 : 1;
  // A deterministic pattern in which `litShare` of every 7 windows are lit.
  const isLit = (x * 2 + y * y + x * Math.floor(-y / 40) + hue.length) % 7 < litShare;

  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0V-20A8 8 0 0 1 16-20V0z" fill={isLit ? palette.litWindow : palette.window} />
      <Path d="M0-13H16" stroke={palette[hue].base} strokeWidth={1.5} />
      <Rect x={-2.5} width={21} height={3.5} rx={1.5} fill={palette[hue].shade} />
    </G>
  );
}

interface BrownstoneProps {
  x: number;
  hue: Hue;
  upperFloorCount: number;
}

/** A row house with a stoop, 96 units wide, standing on y = 0. */
export function Brownstone({ x, hue, upperFloorCount }: BrownstoneProps): ReactElement {
  const palette = useIllustrationPalette();
  const { base, shade } = palette[hue];
  const height = GROUND_FLOOR_HEIGHT + upperFloorCount * FLOOR_HEIGHT;
  const sillPositions = Array.from(
    { length: upperFloorCount },
    (_, index) => -GROUND_FLOOR_HEIGHT - index * FLOOR_HEIGHT,
  );

  return (
    <G transform={`translate(${x} 0)`}>
      <Rect y={-height} width={WIDTH + 0.5} height={height} fill={base} />
      <Rect x={-3} y={-height - 9} width={WIDTH + 6} height={10} rx={3} fill={shade} />
      <Path d={`M6 ${3 - height}H92`} stroke={shade} strokeWidth={5} strokeDasharray="4 12" />
      {sillPositions.flatMap((y) =>
        WINDOW_OFFSETS.map((offset) => (
          <ArchedWindow key={`${offset},${y}`} x={offset} y={y} hue={hue} />
        )),
      )}
      <ArchedWindow x={17} y={-42} hue={hue} />
      <Path
        d="M14-41A4 4 0 0 1 21-44 4 4 0 0 1 29-44 4 4 0 0 1 36-41z"
        fill={palette.foliageHighlight}
      />
      <Rect x={13} y={-42} width={24} height={7} rx={2} fill={shade} />
      <Path d="M51-20V-60A13 13 0 0 1 77-60V-20z" fill={palette.door} />
      <Path d="M56-59A8 8 0 0 1 72-59z" fill={palette.litWindow} />
      <Circle cx={72} cy={-39} r={1.5} fill={palette.litWindow} />
      <Path d="M49-21H79V-14H82V-7H85V0H88V7H40V0H43V-7H46V-14H49z" fill={shade} />
      <Path d="M49-14H79M46-7H82M43 0H85" stroke={base} strokeWidth={1.2} />
      <Path
        d="M48-20V-35L39-10V6M80-20V-35L89-10V6"
        fill="none"
        stroke={palette.door}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
