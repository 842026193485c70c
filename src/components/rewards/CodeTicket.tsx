import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import type { ReceivedRedemption } from '../../utils/redemptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LargeCode } from '../common/LargeCode';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

const NOTCH_SIZE = 24;

function DashedDivider(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm" style={styles.divider}>
      <View style={styles.notch} />
      <Stack grow>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.onInverseMuted}
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        </Svg>
      </Stack>
      <View style={styles.notch} />
    </Row>
  );
}

export function CodeTicket({ redemption }: { redemption: ReceivedRedemption }): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="inverse" padded={false} style={styles.card}>
      <Stack gap="xs" style={styles.offer}>
        <AppText role="heading" variant="heading" color="onInverse" align="center">
          {redemption.offerTitle}
        </AppText>
        {redemption.offerDescription ? (
          <AppText variant="caption" color="onInverseMuted" align="center">
            {redemption.offerDescription}
          </AppText>
        ) : null}
      </Stack>
      <DashedDivider />
      <Stack gap="sm" style={styles.code}>
        <LargeCode label="Reward code" code={redemption.code} />
        <AppText color="onInverseMuted" align="center">
          Show this at the counter
        </AppText>
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, borderRadius: radii.sheet },
  offer: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  divider: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  code: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));
