import History from 'lucide-react-native/icons/history';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { useListOffersQuery } from '../../api/generated/endpoints';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonCards } from '../../components/common/SkeletonCards';
import { BalanceCard } from '../../components/rewards/BalanceCard';
import { OfferCard } from '../../components/rewards/OfferCard';
import { OfferSheet } from '../../components/rewards/OfferSheet';
import { OffersEmptyState } from '../../components/rewards/OffersEmptyState';
import { OpenCodeCard } from '../../components/rewards/OpenCodeCard';
import { PendingPointsNotice } from '../../components/rewards/PendingPointsNotice';
import { StaffModeCard } from '../../components/rewards/StaffModeCard';
import { useOpenRedemptions } from '../../hooks/rewards/useOpenRedemptions';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { generateId } from '../../utils/generateId';
import { type NearbyOffer, sortOffers } from '../../utils/offers';

const REFRESHED_TAGS = ['rewards', 'account'] as const;
const LOCATION_REASON = 'Stoopsweep sorts offers on your phone, so the closest come first.';

interface OfferSelection {
  offer: NearbyOffer;
  redemptionId: string;
}

export function RewardsScreen({ navigation }: RootScreenProps<'Rewards'>): ReactElement {
  const { points } = useCurrentUser();
  const isOnline = useIsOnline();
  const openRedemptions = useOpenRedemptions();
  const { position, isLoading: isLocating } = usePassivePosition();
  const locationPrompt = usePermissionPrompt('location', LOCATION_REASON);
  const refreshQueries = useTagRefresh(REFRESHED_TAGS);
  const { currentData, isError } = useListOffersQuery({ campaignId: useActiveCampaign().id });
  const offers = useMemo(
    () => currentData && sortOffers(currentData.items, position),
    [currentData, position],
  );
  const [selection, setSelection] = useState<OfferSelection | null>(null);
  const selectOffer = useCallback(
    (offer: NearbyOffer) => setSelection({ offer, redemptionId: generateId() }),
    [],
  );
  const needsPermission = locationPrompt.status !== null && locationPrompt.status !== 'granted';

  const header = (
    <>
      <BalanceCard balance={points} />
      {openRedemptions.map((redemption) => (
        <OpenCodeCard key={redemption.id} redemption={redemption} />
      ))}
      <StaffModeCard />
      <PendingPointsNotice />
      {!isOnline && <OfflineBanner message="You're offline. Reconnect to redeem." />}
      {offers?.length !== 0 && (
        <SectionHeader
          title={position || isLocating ? 'Offers near you' : 'Offers'}
          actionLabel={needsPermission ? 'Sort by distance' : undefined}
          onAction={() => void locationPrompt.ensurePermission()}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Rewards"
      scroll={false}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={History}
          aria-label="Points history"
          onPress={() => navigation.navigate('PointsHistory')}
        />
      }
    >
      <PagedList
        items={offers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OfferCard offer={item} onSelect={selectOffer} />}
        gap="md"
        header={header}
        empty={<OffersEmptyState />}
        skeleton={<SkeletonCards />}
        isError={isError && (isOnline || !offers)}
        errorTitle="Couldn't load offers"
        onRefresh={refreshQueries}
      />
      {selection && (
        <OfferSheet
          key={selection.redemptionId}
          redemptionId={selection.redemptionId}
          offer={offers?.find(({ id }) => id === selection.offer.id) ?? selection.offer}
        />
      )}
      {locationPrompt.permissionSheet}
    </Screen>
  );
}
