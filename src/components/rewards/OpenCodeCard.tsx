import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRemainingSeconds } from '../../hooks/rewards/useRemainingSeconds';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { formatTimer } from '../../utils/formatTime';
import { formatCode, type ReceivedRedemption } from '../../utils/redemptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

export function OpenCodeCard({ redemption }: { redemption: ReceivedRedemption }): ReactElement {
  const navigation = useAppNavigation();
  const timer = formatTimer(useRemainingSeconds(redemption));

  return (
    <Card
      tone="contribution"
      aria-label={`Show your code for ${redemption.offerTitle}, ${timer} left`}
      onPress={() => navigation.navigate('Redemption', { redemptionId: redemption.id })}
      style={styles.card}
    >
      <Row>
        <Icon icon={Ticket} size={24} color="contribution" />
        <Stack grow gap="none">
          <AppText
            variant="label"
            color="contribution"
            maxFontSizeMultiplier={1.3}
            style={styles.code}
          >
            {formatCode(redemption.code)}
          </AppText>
          <AppText variant="caption" color="contribution" numberOfLines={2}>
            {redemption.offerTitle}
          </AppText>
        </Stack>
        <AppText variant="heading" color="contribution">
          {timer}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  code: { fontWeight: '700', letterSpacing: 2 },
});
