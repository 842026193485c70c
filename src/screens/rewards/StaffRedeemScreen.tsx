import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { Notice } from '../../components/common/Notice';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { type OutcomeContent, RedemptionOutcome } from '../../components/rewards/RedemptionOutcome';
import { useCodeValidation, type ValidationOutcome } from '../../hooks/rewards/useCodeValidation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { CODE_LENGTH } from '../../utils/redemptions';

const OUTCOME_CONTENTS: Record<ValidationOutcome, OutcomeContent> = {
  issued: {
    icon: Ticket,
    tone: 'event',
    title: 'Valid code',
    message: 'Mark it as used, then hand over the reward.',
  },
  accepted: {
    icon: Check,
    tone: 'contribution',
    title: 'Marked as used',
    message: 'Hand over the reward. Thank you!',
  },
  used: {
    icon: Ban,
    tone: 'error',
    title: 'Already used',
    message: "A code works once. Don't accept it again.",
  },
  expired: {
    icon: TimerOff,
    tone: 'error',
    title: 'Code expired',
    message: 'The customer gets their points back and can redeem a new code.',
  },
};

export function StaffRedeemScreen({ navigation }: RootScreenProps<'StaffRedeem'>): ReactElement {
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const { result, error, isLoading, lookUpCode, markCodeUsed, clearResult } = useCodeValidation();
  const errorMessage = error ? getErrorMessage(error) : null;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    clearResult();
  }

  function renderFooter(): ReactElement {
    if (!result) {
      return (
        <Button
          label="Check code"
          disabled={code.length < CODE_LENGTH}
          loading={isLoading}
          onPress={() => lookUpCode(code)}
        />
      );
    }
    if (result.outcome !== 'issued')
      return <Button label="Next code" onPress={() => changeCode('')} />;
    return (
      <Stack>
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        <Button label="Mark as used" icon={Check} loading={isLoading} onPress={markCodeUsed} />
        <Button
          label="Cancel"
          variant="neutral"
          disabled={isLoading}
          onPress={() => changeCode('')}
        />
      </Stack>
    );
  }

  return (
    <Screen title="Redeem" onBack={navigation.goBack} footer={renderFooter()}>
      {result ? (
        <RedemptionOutcome redemption={result.redemption} {...OUTCOME_CONTENTS[result.outcome]} />
      ) : (
        <Stack gap="lg">
          {!isOnline && <OfflineBanner message="You're offline. Reconnect to check codes." />}
          <Stack gap="sm">
            <Badge icon={Store} tone="event" label="Staff mode" />
            <AppText role="heading" variant="heading">
              Enter the customer&apos;s code
            </AppText>
            <AppText color="muted">You&apos;ll see the reward before you confirm.</AppText>
          </Stack>
          <CodeInput
            label="Customer's code"
            kind="alphanumeric"
            length={CODE_LENGTH}
            value={code}
            onChange={changeCode}
            onComplete={lookUpCode}
            error={errorMessage}
            disabled={isLoading}
            autoFocus
          />
        </Stack>
      )}
    </Screen>
  );
}
