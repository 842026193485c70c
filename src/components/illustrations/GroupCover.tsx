import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ArchedWindow, Brownstone } from './Brownstone';
import { useIllustrationPalette } from './palette';
import { Scene } from './Scene';
import { Broom, Person, TrashBag, Tree } from './shapes';

const SCHOOL_WINDOW_OFFSETS = [84, 112, 140, 244, 272, 300];

function Block(): ReactElement {
  return (
    <G transform="scale(0.7)">
      <Brownstone x={-2} hue="peach" upperFloorCount={1} />
      <Brownstone x={190} hue="sand" upperFloorCount={1} />
      <Brownstone x={382} hue="violet" upperFloorCount={1} />
      <Brownstone x={478} hue="teal" upperFloorCount={1} />
      <Brownstone x={94} hue="teal" upperFloorCount={2} />
      <Brownstone x={286} hue="brick" upperFloorCount={2} />
      <Tree x={302} y={18} scale={0.9} />
    </G>
  );
}

function School(): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <>
      <Rect x={70} y={-88} width={260} height={88} fill={palette.brick.base} />
      <Rect x={66} y={-95} width={268} height={9} rx={3} fill={palette.brick.shade} />
      {[-50, -12].flatMap((y) =>
        SCHOOL_WINDOW_OFFSETS.map((x) => (
          <ArchedWindow key={`${x},${y}`} x={x} y={y} hue="brick" />
        )),
      )}
      <Path d="M200-128V-152" stroke={palette.trunk} strokeWidth={2} />
      <Path d="M201-152 221-145 201-138z" fill={palette.violet.base} />
      <Path d="M166 0V-104L200-128 234-104V0z" fill={palette.sand.base} />
      <Path
        d="M162-101 200-128 238-101"
        fill="none"
        stroke={palette.sand.shade}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={200} cy={-88} r={14} fill={palette.paper} />
      <Path
        d="M200-96V-88L206-84"
        fill="none"
        stroke={palette.door}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M182 0V-38A18 18 0 0 1 218-38V0z" fill={palette.door} />
      <Path d="M200-56V0" stroke={palette.sand.base} strokeWidth={1.5} />
      <Path d="M176-6H224V0H230V6H170V0H176z" fill={palette.sand.shade} />
      <Tree x={32} y={10} scale={0.75} />
      <Tree x={368} y={10} scale={0.7} />
    </>
  );
}

function Storefront(): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <>
      <G transform="scale(0.7)">
        <Brownstone x={34} hue="sand" upperFloorCount={1} />
        <Brownstone x={442} hue="peach" upperFloorCount={1} />
      </G>
      <Rect x={90} y={-126} width={220} height={126} fill={palette.violet.base} />
      <Rect x={86} y={-133} width={228} height={9} rx={3} fill={palette.violet.shade} />
      <Rect x={164} y={-118} width={72} height={24} rx={12} fill={palette.paper} />
      <Path d="M200-98C186-106 193-118 200-110 207-118 214-106 200-98z" fill={palette.brick.base} />
      <Rect x={104} y={-70} width={138} height={58} rx={4} fill={palette.litWindow} />
      <Person x={134} y={-12} scale={0.75} hue="teal" skin="dark" />
      <Person x={173} y={-12} scale={0.8} hue="brick" skin="light" />
      <Person x={212} y={-12} scale={0.72} hue="violet" skin="medium" />
      <Rect x={258} y={-70} width={36} height={70} fill={palette.door} />
      <Circle cx={265} cy={-30} r={2} fill={palette.litWindow} />
      <Rect x={96} y={-87} width={209} height={22} rx={3} fill={palette.paper} />
      <Path d="M96-76H305" stroke={palette.teal.base} strokeWidth={22} strokeDasharray="19 19" />
      <Tree x={14} y={10} scale={0.7} />
      <Tree x={388} y={10} scale={0.7} />
    </>
  );
}

function Park(): ReactElement {
  const palette = useIllustrationPalette();
  return (
    <>
      <Path d="M0 1V-30Q90-62 200-30T400-40V1z" fill={palette.grass} />
      <Tree x={34} y={-8} scale={0.7} />
      <Tree x={104} y={6} scale={1.05} />
      <Tree x={356} y={4} scale={0.85} />
      <Path d="M174-42V8M238-42V8" stroke={palette.door} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M166-38H246M166-27H246M162-12H250"
        stroke={palette.peach.shade}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Broom x={270} y={8} scale={0.8} />
      <TrashBag x={296} y={10} scale={0.75} fill={palette.bag} />
      <TrashBag x={318} y={12} scale={0.5} fill={palette.mint} />
    </>
  );
}

/** `sunX` is where the subject covers the least of the sky. */
const COVERS = {
  block: { Subject: Block, sunX: 167 },
  school: { Subject: School, sunX: 134 },
  org: { Subject: Storefront, sunX: 134 },
  other: { Subject: Park, sunX: 190 },
};

export function GroupCover({ type }: { type: keyof typeof COVERS }): ReactElement {
  const { Subject, sunX } = COVERS[type];
  return (
    <Scene
      ground={type === 'other' ? 'grass' : 'pavement'}
      sunHeight={126}
      sunX={sunX}
      skyLayout="inset"
    >
      <Subject />
    </Scene>
  );
}
