import type { LucideProps } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { TRASH_BAG_PATHS } from './trashBagPaths';

export function TrashBagIcon({ size = 24, color, strokeWidth = 1.8 }: LucideProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={TRASH_BAG_PATHS.join('')}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
