import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../common/Notice';

/** Renders nothing while the active campaign is running. */
export function CampaignEndedNotice(): ReactElement | null {
  const campaign = useActiveCampaign();
  const navigation = useAppNavigation();
  if (campaign.status !== 'ended') return null;

  return (
    <Notice
      icon={Flag}
      title="This campaign has ended"
      message="You can still explore it, but nothing can be added or changed."
      actionLabel="Find another campaign"
      onAction={() => navigation.navigate('CampaignPicker')}
    />
  );
}
