import type { ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';

import { Brownstone } from './Brownstone';
import { useIllustrationPalette } from './palette';
import { Scene } from './Scene';
import { Broom, Sparkle, TrashBag, Tree } from './shapes';

export function StreetIllustration(): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <Scene sunHeight={256}>
      <Brownstone x={-36} hue="peach" upperFloorCount={2} />
      <Brownstone x={156} hue="sand" upperFloorCount={2} />
      <Brownstone x={348} hue="violet" upperFloorCount={2} />
      <Brownstone x={60} hue="teal" upperFloorCount={3} />
      <Brownstone x={252} hue="brick" upperFloorCount={3} />
      <Rect y={38} width={400} height={6} fill={palette.curb} />
      <Ellipse cx={264} cy={26} rx={22} ry={5} fill={palette.grass} />
      <Tree x={264} y={27} scale={1.08} />
      <Broom x={58} y={28} scale={0.85} />
      <TrashBag x={88} y={31} scale={0.85} fill={palette.bag} />
      <TrashBag x={113} y={33} scale={0.6} fill={palette.mint} />
      <Sparkle x={172} y={22} scale={0.8} fill={palette.mint} />
      <Sparkle x={358} y={22} scale={0.6} fill={palette.mint} />
    </Scene>
  );
}
