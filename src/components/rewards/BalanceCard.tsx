import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatCount } from '../../utils/formatNumber';
import { AnimatedNumber } from '../common/AnimatedNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Sparkle } from '../illustrations/shapes';

/** From this balance on, the number needs the card's whole width. */
const WIDE_BALANCE = 1_000_000;

export function BalanceCard({ balance }: { balance: number }): ReactElement {
  const { colors } = useTheme();
  const hasIllustration = !useIsLargeText() && balance < WIDE_BALANCE;

  return (
    <Card variant="inverse">
      <Row gap="none">
        <Stack
          accessible
          role="group"
          aria-label={`Your balance: ${formatCount(balance, 'point')}`}
          grow
          gap="none"
        >
          <AppText variant="caption" color="onInverseMuted">
            Your balance
          </AppText>
          <AnimatedNumber variant="display" color="onInverse" value={balance} />
        </Stack>
        {hasIllustration && (
          <Svg aria-hidden width={72} height={64}>
            <Sparkle x={46} y={25} scale={2.4} fill={colors.gold} />
            <Sparkle x={13} y={47} scale={0.95} fill={colors.primary} />
          </Svg>
        )}
      </Row>
      <AppText variant="caption" color="onInverseMuted">
        {balance < 0
          ? 'A cleanup changed after you spent its points. New cleanups make up the difference.'
          : 'Spending points never lowers your rank'}
      </AppText>
    </Card>
  );
}
