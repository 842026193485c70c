import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'contribution',
  size = sizes.touchTarget,
  round,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  round: { borderRadius: radii.full },
});
