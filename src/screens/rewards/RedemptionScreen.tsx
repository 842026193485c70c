import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { RedemptionRead } from '../../api/generated/endpoints';
import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { CodeCountdown } from '../../components/rewards/CodeCountdown';
import { CodeTicket } from '../../components/rewards/CodeTicket';
import { PartnerRow } from '../../components/rewards/PartnerRow';
import { type OutcomeContent, RedemptionOutcome } from '../../components/rewards/RedemptionOutcome';
import { useRedemption } from '../../hooks/rewards/useRedemption';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { radii } from '../../styles/tokens';
import { formatCount } from '../../utils/formatNumber';

function getOutcomeContent({ status, costPoints }: RedemptionRead): OutcomeContent {
  if (status === 'used') {
    return {
      icon: Check,
      tone: 'contribution',
      title: 'Code used',
      message: 'Enjoy it. You earned it!',
    };
  }
  const message = `We put ${formatCount(costPoints, 'point')} back in your balance.`;
  return { icon: Undo2, tone: 'points', title: 'Code expired', message };
}

export function RedemptionScreen({
  navigation,
  route,
}: RootScreenProps<'Redemption'>): ReactElement {
  const { redemption, error, refetch } = useRedemption(route.params.redemptionId);
  const isFinal = redemption !== undefined && redemption.status !== 'issued';

  function renderContent(): ReactElement {
    if (isFinal)
      return <RedemptionOutcome redemption={redemption} {...getOutcomeContent(redemption)} />;
    if (redemption) {
      return (
        <>
          <CodeTicket redemption={redemption} />
          <CodeCountdown redemption={redemption} />
          <PartnerRow partner={redemption.partner} />
        </>
      );
    }
    if (error)
      return (
        <ErrorState
          title="Couldn't load this code"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      );
    return (
      <>
        <Skeleton height={300} radius={radii.sheet} />
        <SkeletonRows rowCount={2} />
      </>
    );
  }

  return (
    <Screen
      title="Your reward"
      onBack={navigation.goBack}
      footer={isFinal && <Button label="Done" onPress={navigation.goBack} />}
    >
      {renderContent()}
    </Screen>
  );
}
