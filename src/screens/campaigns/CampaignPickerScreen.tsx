import UserRound from 'lucide-react-native/icons/user-round';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useListCampaignsQuery } from '../../api/generated/endpoints';
import { CampaignCard } from '../../components/campaigns/CampaignCard';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonCards } from '../../components/common/SkeletonCards';
import { TextField } from '../../components/common/TextField';
import { ActiveCampaignContext } from '../../context/ActiveCampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { MAX_DISPLAY_NAME_LENGTH } from '../../utils/displayName';
import { sortCampaigns } from './sortCampaigns';
import { useJoinCampaign } from './useJoinCampaign';

/** The first screen of a new account, and later the modal that switches campaigns. */
export function CampaignPickerScreen({
  navigation,
}: RootScreenProps<'CampaignPicker'>): ReactElement {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const currentCampaign = useContext(ActiveCampaignContext);
  const isOnline = useIsOnline();
  const { position } = usePassivePosition();
  const locationPrompt = usePermissionPrompt(
    'location',
    'Your location puts the nearest campaigns first. It stays on your phone.',
  );
  const { data, isError, refetch } = useListCampaignsQuery();
  const { nameControl, joiningCampaignId, submitJoin } = useJoinCampaign();
  // Fixed at mount, so that the field stays when the name is saved but joining fails.
  const [asksForName] = useState(user.displayName === null);

  function renderCampaigns(): ReactNode {
    if (!data) {
      return isError ? (
        <ErrorState title="Couldn't load campaigns" onRetry={refetch} card />
      ) : (
        <SkeletonCards />
      );
    }
    const endedCampaigns = currentCampaign?.status === 'ended' ? [currentCampaign] : [];
    const activeCampaigns = data.items.filter(({ id }) => id !== endedCampaigns[0]?.id);
    const rows = [
      ...sortCampaigns(activeCampaigns, position),
      ...sortCampaigns(endedCampaigns, null),
    ];
    return (
      <>
        {activeCampaigns.length === 0 && (
          <EmptyState
            title="No campaigns are running"
            message="New ones appear here as soon as they start."
            actionLabel="Check again"
            onAction={refetch}
            card
          />
        )}
        {rows.map(({ campaign, distanceM }) => (
          <CampaignCard
            key={campaign.id}
            campaign={campaign}
            distanceM={distanceM}
            isCurrent={campaign.id === currentCampaign?.id}
            isJoining={campaign.id === joiningCampaignId}
            disabled={joiningCampaignId !== null}
            onJoin={() => submitJoin(campaign)}
          />
        ))}
      </>
    );
  }

  const headerProps = currentCampaign
    ? { title: 'Campaigns', onClose: navigation.goBack }
    : {
        title: 'Welcome',
        largeTitle: true,
        actions: (
          <Button
            label="Sign out"
            variant="neutral"
            size="small"
            onPress={() => dispatch(signOut())}
          />
        ),
      };

  return (
    <Screen {...headerProps} onRefresh={refetch}>
      <AppText color="muted">
        {currentCampaign
          ? 'Switch at any time. Your points and cleanups stay with you.'
          : 'Join a campaign to put your bags on its map.'}
      </AppText>
      {!isOnline && <OfflineBanner message="You're offline. Connect to join a campaign." />}
      {asksForName && (
        <Controller
          control={nameControl}
          name="displayName"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Your name"
              icon={UserRound}
              placeholder="First name or nickname"
              hint="Shown on the map and leaderboards."
              autoComplete="nickname"
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={MAX_DISPLAY_NAME_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <SectionHeader
        title={position ? 'Campaigns near you' : 'Pick a campaign'}
        actionLabel={locationPrompt.status === 'requestable' ? 'Near me' : undefined}
        onAction={locationPrompt.ensurePermission}
      />
      {renderCampaigns()}
      {locationPrompt.permissionSheet}
    </Screen>
  );
}
