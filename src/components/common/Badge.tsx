import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  solid?: boolean;
}

export function Badge({ label, tone = 'contribution', icon, solid }: BadgeProps): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  const color = solid ? 'background' : tone;

  // The outer row keeps the badge at its content width inside a parent that stretches children.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: solid ? text : tint }]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.card },
  label: { flexShrink: 1, fontSize: 12.5, lineHeight: 18 },
});
