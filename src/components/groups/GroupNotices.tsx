import { skipToken } from '@reduxjs/toolkit/query';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { useGetCampaignQuery, type GroupRead } from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';
import { CampaignEndedNotice } from '../campaigns/CampaignEndedNotice';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

/** An invite link can lead to a group outside the active campaign. */
function CampaignNotice({ campaignId }: { campaignId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const isActiveCampaign = useActiveCampaign().id === campaignId;
  const { currentData: campaign } = useGetCampaignQuery(
    isActiveCampaign ? skipToken : { campaignId },
  );

  if (isActiveCampaign) return <CampaignEndedNotice />;
  if (!campaign) return null;
  if (campaign.status === 'ended') {
    return (
      <Notice icon={Flag} message={`This group was part of ${campaign.name}, which has ended.`} />
    );
  }
  return (
    <Notice
      icon={Flag}
      message={`This group is part of ${campaign.name}. Switch to that campaign to log cleanups for it.`}
      actionLabel="Switch campaign"
      onAction={() => navigation.navigate('CampaignPicker')}
    />
  );
}

/** Whatever about a group needs the viewer's attention. */
export function GroupNotices({ group }: { group: GroupRead }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <>
      <CampaignNotice campaignId={group.campaignId} />
      {group.isClosed && (
        <Notice
          tone="neutral"
          title="This group has closed"
          message="Its cleanups still count for the neighborhood."
        />
      )}
      {group.hasPendingRequest && (
        <Notice
          icon={Clock}
          title="Request sent"
          message="An organizer will review it. The answer will be in your inbox."
        />
      )}
      {group.pendingRequestCount ? (
        <ListRow
          icon={UserPlus}
          title={formatCount(group.pendingRequestCount, 'join request')}
          subtitle="Waiting for your answer"
          onPress={() => navigation.navigate('JoinRequests', { groupId: group.id })}
        />
      ) : null}
    </>
  );
}
