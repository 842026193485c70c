import { format } from 'date-fns/format';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { type ErrorCode, useCreateRedemptionMutation } from '../../api/generated/endpoints';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCompactNumber, formatCount } from '../../utils/formatNumber';
import { getUnavailableReason, type NearbyOffer } from '../../utils/offers';
import { CODE_LIFETIME_MINUTES } from '../../utils/redemptions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { type Figure, FigureRow } from '../common/FigureRow';
import { Notice } from '../common/Notice';
import { OfflineBanner } from '../common/OfflineBanner';
import { Sheet } from '../common/Sheet';
import { PartnerRow } from './PartnerRow';

const NON_RETRYABLE_ERROR_CODES = new Set<string | null>([
  'campaign_ended',
  'insufficient_points',
  'not_found',
  'offer_expired',
  'offer_sold_out',
  'rewards_disabled',
] satisfies ErrorCode[]);

function buildFigures({ costPoints, stock }: NearbyOffer, balance: number): Figure[] {
  const canRedeem = stock > 0 && balance >= costPoints;
  return [
    { value: formatCompactNumber(balance), label: 'you have' },
    { value: formatCompactNumber(costPoints), label: 'it costs' },
    ...(canRedeem ? [{ value: formatCompactNumber(balance - costPoints), label: 'you keep' }] : []),
  ];
}

interface OfferSheetProps {
  offer: NearbyOffer;
  /** A retry repeats it, so that a lost response cannot cost the points twice. Also the `key`. */
  redemptionId: string;
}

/** Shows an offer's terms and confirms its redemption. Opens when it mounts. */
export function OfferSheet({ offer, redemptionId }: OfferSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(true);
  // Both keep their initial value, because the deduction must not disable a retry of its request.
  const [balance] = useState(useCurrentUser().points);
  const [unavailableReason] = useState(() => getUnavailableReason(offer, balance));
  const [createRedemption, { error, isLoading }] = useCreateRedemptionMutation();
  const isAvailable =
    unavailableReason === null && !NON_RETRYABLE_ERROR_CODES.has(getErrorCode(error));
  const missingPoints = offer.stock > 0 ? offer.costPoints - balance : 0;
  // The expiry is exclusive, and usually the midnight after the last day.
  const lastValidDate = format(Date.parse(offer.expiresAt) - 1, 'MMM d, yyyy');

  async function redeemOffer(): Promise<void> {
    const { data } = await createRedemption({
      redemptionCreate: { id: redemptionId, offerId: offer.id, costPoints: offer.costPoints },
    });
    if (!data) return;
    void notificationAsync(NotificationFeedbackType.Success);
    setIsVisible(false);
    navigation.navigate('Redemption', { redemptionId });
  }

  function openLogScreen(): void {
    setIsVisible(false);
    navigation.navigate('LogCleanup');
  }

  function renderNotice(): ReactElement | null {
    if (error) return <Notice tone="error" message={getErrorMessage(error)} />;
    if (missingPoints > 0) {
      return (
        <Notice
          icon={Sparkles}
          message={`Earn ${formatCount(missingPoints, 'more point')} and it's yours.`}
        />
      );
    }
    if (!isAvailable) return null;
    if (!isOnline) return <OfflineBanner message="You need a connection to get a code." />;
    return (
      <Notice
        icon={Timer}
        message={`Redeem at the counter: a code lasts ${CODE_LIFETIME_MINUTES} minutes. Unused codes are refunded.`}
      />
    );
  }

  return (
    <Sheet
      visible={isVisible}
      title={offer.title}
      subtitle={`Available through ${lastValidDate}`}
      dismissible={!isLoading}
      onClose={() => setIsVisible(false)}
    >
      {offer.description ? <AppText>{offer.description}</AppText> : null}
      <PartnerRow partner={offer.partner} distanceM={offer.distanceM} />
      <FigureRow figures={buildFigures(offer, balance)} />
      {renderNotice()}
      {missingPoints > 0 ? (
        <Button label="Log a cleanup" onPress={openLogScreen} />
      ) : (
        <Button
          label={unavailableReason ?? `Redeem for ${formatCount(offer.costPoints, 'point')}`}
          disabled={!isAvailable || !isOnline}
          loading={isLoading}
          onPress={redeemOffer}
        />
      )}
      <Button
        variant="neutral"
        label={isAvailable ? 'Not now' : 'Back to offers'}
        disabled={isLoading}
        onPress={() => setIsVisible(false)}
      />
    </Sheet>
  );
}
