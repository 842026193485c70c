import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useGetGroupQuery, type GroupRead } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { HeroScreen } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Stack } from '../../components/common/Stack';
import { GroupEventsSection } from '../../components/events/GroupEventsSection';
import { GroupLoadError, isGroupMissing } from '../../components/groups/GroupLoadError';
import { GroupMenu } from '../../components/groups/GroupMenu';
import { GroupNotices } from '../../components/groups/GroupNotices';
import { GroupOverview } from '../../components/groups/GroupOverview';
import { JoinGroupButton } from '../../components/groups/JoinGroupButton';
import { MemberActionButton } from '../../components/groups/MemberActionButton';
import { MembersOnlyCard } from '../../components/groups/MembersOnlyCard';
import { GroupCover } from '../../components/illustrations/GroupCover';
import { GroupRankRow } from '../../components/leaderboard/GroupRankRow';
import { useToast } from '../../context/ToastContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { useShareLink } from '../../hooks/useShareLink';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const COVER_HEIGHT = 200;
const REFRESHED_TAGS = ['groups', 'events', 'leaderboards'] as const;

interface GroupDetailProps {
  group: GroupRead;
  /** True when the latest refresh failed. */
  isStale: boolean;
}

function GroupDetail({ group, isStale }: GroupDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const { showToast } = useToast();
  const shareLink = useShareLink();
  const refreshPage = useTagRefresh(REFRESHED_TAGS);
  const { promptSheet, promptForNotifications } = useNotificationPrompt();
  const isActiveCampaign = campaign.id === group.campaignId;
  const hasCampaignEnded = isActiveCampaign && campaign.status === 'ended';

  function shareInvite(): Promise<void> {
    return shareLink({
      path: `groups/${group.id}`,
      message: `Join ${group.name} on Stoopsweep and help clean up ${group.homeArea.name}.`,
    });
  }

  function handleJoin({ hasPendingRequest, name }: GroupRead): void {
    if (hasPendingRequest) {
      promptForNotifications('Get an alert when an organizer answers your request.');
    } else {
      showToast({ title: `You joined ${name}` });
      promptForNotifications(`Get an alert when ${name} plans a cleanup.`);
    }
  }

  function renderFooter(): ReactElement | null {
    if (group.isClosed || hasCampaignEnded) return null;
    if (group.myRole === null) return <JoinGroupButton group={group} onJoin={handleJoin} />;
    return isActiveCampaign ? <MemberActionButton group={group} /> : null;
  }

  return (
    <HeroScreen
      hero={<GroupCover type={group.type} />}
      heroHeight={COVER_HEIGHT}
      title={group.name}
      onBack={navigation.goBack}
      onRefresh={refreshPage}
      footer={renderFooter()}
      actions={
        <>
          {!group.isClosed && (
            <IconButton
              icon={Share}
              variant="floating"
              aria-label="Share group"
              onPress={shareInvite}
            />
          )}
          <GroupMenu group={group} isEditable={isActiveCampaign && !hasCampaignEnded} />
        </>
      }
    >
      {isStale && (
        <Notice
          message="Couldn't refresh this group."
          actionLabel="Try again"
          onAction={refreshPage}
        />
      )}
      <GroupOverview group={group} onInvite={shareInvite} />
      {group.description ? <AppText color="muted">{group.description}</AppText> : null}
      <GroupNotices group={group} />
      <GroupRankRow groupId={group.id} />
      {group.canViewContent ? (
        <GroupEventsSection
          groupId={group.id}
          isOrganizer={group.myRole === 'organizer'}
          hasScreenError={isStale}
        />
      ) : (
        <MembersOnlyCard />
      )}
      {promptSheet}
    </HeroScreen>
  );
}

export function GroupDetailScreen({
  navigation,
  route,
}: RootScreenProps<'GroupDetail'>): ReactElement {
  const {
    currentData: group,
    error,
    isError,
    refetch,
  } = useGetGroupQuery({ groupId: route.params.groupId });

  if (group && !isGroupMissing(error)) return <GroupDetail group={group} isStale={isError} />;
  if (isError) {
    return (
      <Screen title="Group" onBack={navigation.goBack}>
        <GroupLoadError error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <HeroScreen hero={null} heroHeight={COVER_HEIGHT} onBack={navigation.goBack}>
      <Skeleton width="70%" height={32} />
      <Skeleton width="45%" height={16} />
      <Card>
        <Row>
          {Array.from({ length: 3 }, (_, index) => (
            <Stack key={index} grow gap="sm" align="center">
              <Skeleton width="60%" height={24} />
              <Skeleton width="40%" height={12} />
            </Stack>
          ))}
        </Row>
      </Card>
      <SkeletonRows rowCount={3} />
    </HeroScreen>
  );
}
