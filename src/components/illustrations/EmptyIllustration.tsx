import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, Path, Rect, Svg } from 'react-native-svg';

import { type IllustrationPalette, useIllustrationPalette } from './palette';
import { Broom, Person, Sparkle, TrashBag } from './shapes';

interface SubjectProps {
  palette: IllustrationPalette;
}

function Bags({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Broom x={42} y={89} />
      <TrashBag x={78} y={91} scale={1.25} fill={palette.bag} />
      <TrashBag x={109} y={93} scale={0.8} fill={palette.mint} />
    </>
  );
}

function Calendar({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Rect x={42} y={22} width={72} height={69} rx={10} fill={palette.violet.base} />
      <Path d="M46 42H110V81A6 6 0 0 1 104 87H52A6 6 0 0 1 46 81z" fill={palette.paper} />
      <Path
        d="M60 17V29M96 17V29"
        stroke={palette.violet.shade}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M57 53H61M76 53H80M95 53H99M57 65H61M95 65H99M57 77H61M76 77H80"
        stroke={palette.paperShade}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Circle cx={78} cy={65} r={6} fill={palette.violet.shade} />
      <TrashBag x={114} y={94} scale={0.65} fill={palette.mint} />
    </>
  );
}

function People(): ReactElement {
  return (
    <>
      <Person x={50} y={90} scale={0.95} hue="violet" skin="light" />
      <Person x={110} y={90} scale={0.95} hue="peach" skin="medium" />
      <Person x={80} y={93} scale={1.2} hue="teal" skin="dark" />
    </>
  );
}

function MapSearch({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Path d="M36 36 62 28 90 36 116 28V82L90 90 62 82 36 90z" fill={palette.foliageHighlight} />
      <Path d="M62 28 90 36V90L62 82z" fill={palette.foliage} />
      <Path
        d="M36 72 62 58 90 70 116 54M48 32V86"
        fill="none"
        stroke={palette.paper}
        strokeWidth={3}
      />
      <Path d="M104 66 122 86" stroke={palette.bag} strokeWidth={9} strokeLinecap="round" />
      <Circle cx={88} cy={48} r={23} fill={palette.paper} stroke={palette.bag} strokeWidth={6} />
      <Path
        d="M88 62C82 55 78 51 78 45A10 10 0 0 1 98 45C98 51 94 55 88 62z"
        fill={palette.teal.base}
      />
      <Circle cx={88} cy={45} r={3.5} fill={palette.paper} />
    </>
  );
}

function Gift({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Path
        d="M80 38C72 16 54 20 60 32 63 37 72 38 80 38 88 38 97 37 100 32 106 20 88 16 80 38z"
        fill="none"
        stroke={palette.sparkle}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Rect x={51} y={48} width={58} height={44} rx={6} fill={palette.teal.base} />
      <Rect x={51} y={52} width={58} height={7} fill={palette.teal.shade} />
      <Rect x={45} y={38} width={70} height={16} rx={5} fill={palette.mint} />
      <Rect x={74} y={38} width={12} height={54} fill={palette.litWindow} />
    </>
  );
}

function Envelope({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Path d="M42 48 80 20 118 48V84H42z" fill={palette.teal.shade} />
      <Rect
        x={53}
        y={25}
        width={54}
        height={54}
        rx={6}
        fill={palette.paper}
        stroke={palette.paperShade}
        strokeWidth={1.5}
      />
      <Path
        d="M70 45 77 52 91 38"
        fill="none"
        stroke={palette.teal.base}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M42 48 80 71 118 48V85A7 7 0 0 1 111 92H49A7 7 0 0 1 42 85z"
        fill={palette.teal.base}
      />
      <Path d="M45 91 75 67Q80 63 85 67L115 91Q113 92 111 92H49Q47 92 45 91z" fill={palette.mint} />
    </>
  );
}

function Trophy({ palette }: SubjectProps): ReactElement {
  return (
    <>
      <Path
        d="M60 28H46C46 44 52 50 63 52M100 28H114C114 44 108 50 97 52M80 62V80"
        fill="none"
        stroke={palette.sand.shade}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path d="M57 18H103V43A23 23 0 0 1 57 43z" fill={palette.litWindow} />
      <Rect x={60} y={77} width={40} height={15} rx={5} fill={palette.teal.base} />
      <Sparkle x={80} y={40} scale={1.2} fill="#FFFFFF" />
    </>
  );
}

const SUBJECTS = {
  bags: Bags,
  events: Calendar,
  groups: People,
  search: MapSearch,
  rewards: Gift,
  inbox: Envelope,
  trophy: Trophy,
};

export type EmptyIllustrationName = keyof typeof SUBJECTS;

export function EmptyIllustration({ name }: { name: EmptyIllustrationName }): ReactElement {
  const palette = useIllustrationPalette();
  const Subject = SUBJECTS[name];

  return (
    <View aria-hidden>
      <Svg width={160} height={96} viewBox="0 6 160 96">
        <Ellipse cx={80} cy={91} rx={62} ry={9} fill={palette.shadow} />
        <Subject palette={palette} />
        <Sparkle x={134} y={22} scale={1.1} fill={palette.sparkle} />
        <Sparkle x={22} y={38} scale={0.65} fill={palette.mint} />
      </Svg>
    </View>
  );
}
