import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import { useRemainingSeconds } from '../../hooks/rewards/useRemainingSeconds';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/formatNumber';
import { formatTimer } from '../../utils/formatTime';
import { CODE_LIFETIME_MINUTES, type ReceivedRedemption } from '../../utils/redemptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

const WARNING_THRESHOLD_SECONDS = 60;

export function CodeCountdown({ redemption }: { redemption: ReceivedRedemption }): ReactElement {
  const isOnline = useIsOnline();
  const remainingSeconds = useRemainingSeconds(redemption);
  const tone = remainingSeconds <= WARNING_THRESHOLD_SECONDS ? 'error' : undefined;

  // Only the server knows whether the code was used in its last moments.
  if (remainingSeconds === 0) {
    return (
      <Notice
        icon={TimerOff}
        title="Time's up"
        message={
          isOnline
            ? 'Checking whether this code was used…'
            : "If this code wasn't used, you'll see your points again once you're online."
        }
      />
    );
  }

  return (
    <Card>
      <Stack gap="sm">
        <Row accessible role="timer" justify="space-between">
          <AppText variant="label">Expires in</AppText>
          <AppText variant="title" color={tone}>
            {formatTimer(remainingSeconds)}
          </AppText>
        </Row>
        <ProgressBar
          aria-label="Time left"
          value={remainingSeconds}
          max={CODE_LIFETIME_MINUTES * 60}
          tone={tone}
        />
        <AppText variant="caption" color="muted">
          {isOnline
            ? `Not used in time? You get ${formatCount(redemption.costPoints, 'point')} back.`
            : "You're offline, but this code still works."}
        </AppText>
      </Stack>
    </Card>
  );
}
