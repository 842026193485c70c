import type { ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';

import { Brownstone } from './Brownstone';
import { useIllustrationPalette } from './palette';
import { Scene } from './Scene';
import { Broom, Sparkle, TrashBag, Tree } from './shapes';

/** `isCompact` removes a floor from each house, so that the sky fits a short parent. */
export function StreetIllustration({ isCompact }: { isCompact: boolean }): ReactElement {
  const palette = useIllustrationPalette();
  const floorCount = isCompact ? 1 : 2;
  return (
    <Scene sunHeight={isCompact ? 194 : 256} sunX={isCompact ? 200 : 292}>
      <Brownstone x={-36} hue="peach" upperFloorCount={floorCount} />
      <Brownstone x={156} hue="sand" upperFloorCount={floorCount} />
      <Brownstone x={348} hue="violet" upperFloorCount={floorCount} />
      <Brownstone x={60} hue="teal" upperFloorCount={floorCount + 1} />
      <Brownstone x={252} hue="brick" upperFloorCount={floorCount + 1} />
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
