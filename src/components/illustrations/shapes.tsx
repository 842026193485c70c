import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { type Hue, useIllustrationPalette } from './palette';

/** `x` and `y` locate the center of a sparkle, and the bottom center of every other shape. */
interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
}

interface FilledShapeProps extends ShapeProps {
  fill: string;
}

function Shape({ x, y, scale = 1, children }: ShapeProps & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

export function Sparkle({ fill, ...shapeProps }: FilledShapeProps): ReactElement {
  return (
    <Shape {...shapeProps}>
      <Path d="M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10z" fill={fill} />
    </Shape>
  );
}

export function TrashBag({ fill, ...shapeProps }: FilledShapeProps): ReactElement {
  return (
    <Shape {...shapeProps}>
      <Path
        d="M-2-41C-9-42-14-47-14-54-7-54-2-50 0-44 3-50 9-53 16-51 14-45 9-42 2-41z"
        fill={fill}
      />
      <Path
        d="M-4-42C-15-37-22-29-23-19-23-14-23-11-25-6-26-2-24 0-20 0H20C24 0 26-2 25-6 23-11 24-15 23-20 21-30 15-37 4-42z"
        fill={fill}
      />
      <Path
        d="M-5-34Q-12-28-13-19M4-34Q11-25 11-12"
        fill="none"
        stroke="#FFFFFF"
        strokeOpacity={0.3}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Rect x={-5.5} y={-44} width={11} height={4.5} rx={2.2} fill="#FFD666" />
    </Shape>
  );
}

export function Broom(shapeProps: ShapeProps): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <Shape {...shapeProps}>
      <G transform="rotate(12)">
        <Rect x={-1.7} y={-72} width={3.4} height={52} rx={1.7} fill={palette.peach.shade} />
        <Path d="M-7-23H7L13-1H-13z" fill={palette.litWindow} />
        <Path d="M-4-14-6-1M0-14V-1M4-14 6-1" stroke={palette.sand.shade} strokeWidth={1.2} />
        <Rect x={-8.5} y={-26} width={17} height={6} rx={2.5} fill={palette.violet.base} />
      </G>
    </Shape>
  );
}

export function Tree(shapeProps: ShapeProps): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <Shape {...shapeProps}>
      <Circle cy={-98} r={32} fill={palette.foliage} />
      <Circle cx={-22} cy={-76} r={22} fill={palette.foliageHighlight} />
      <Circle cx={22} cy={-78} r={23} fill={palette.foliage} />
      <Circle cx={12} cy={-106} r={14} fill={palette.foliageHighlight} />
      <Path
        d="M0-2V-80M0-52-14-68M0-62 13-76"
        fill="none"
        stroke={palette.trunk}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Shape>
  );
}

export function Cloud(shapeProps: ShapeProps): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <Shape {...shapeProps}>
      <Path
        d="M-24 0A8 8 0 0 1-22-16 14 14 0 0 1 4-21 10 10 0 0 1 19-14 7 7 0 0 1 22 0z"
        fill={palette.cloud}
      />
    </Shape>
  );
}

const SKIN_COLORS = { light: '#F2C6A0', medium: '#C98A5B', dark: '#8A5738' };

interface PersonProps extends ShapeProps {
  hue: Hue;
  skin: keyof typeof SKIN_COLORS;
}

/** A volunteer in a cap, from the waist up. */
export function Person({ hue, skin, ...shapeProps }: PersonProps): ReactElement {
  const { base, shade } = useIllustrationPalette()[hue];
  return (
    <Shape {...shapeProps}>
      <Path d="M-20 0V-14A18 18 0 0 1-2-32H2A18 18 0 0 1 20-14V0z" fill={base} />
      <Path d="M-11-13V0M11-13V0" stroke={shade} strokeWidth={1.6} />
      <Rect x={-4} y={-38} width={8} height={11} rx={4} fill={SKIN_COLORS[skin]} />
      <Circle cy={-46} r={12} fill={SKIN_COLORS[skin]} />
      <Path d="M-12.5-49A12.5 12 0 0 1 12-52.5H18A1.8 1.8 0 0 1 18-49z" fill={shade} />
      <Path
        d="M-4-45.5V-44.5M4-45.5V-44.5M-3-40.5Q0-38 3-40.5"
        fill="none"
        stroke="#2B1B14"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Shape>
  );
}
