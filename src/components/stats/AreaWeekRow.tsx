import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { useGetStatsQuery } from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAmounts } from '../../utils/formatAmount';
import { ListRow } from '../common/ListRow';

interface AreaWeekRowProps {
  campaignId: string;
  /** The id of a neighborhood. */
  areaId: string;
  areaName: string;
}

/** Renders nothing for a campaign other than the active one, which is all that Stats displays. */
export function AreaWeekRow({
  campaignId,
  areaId,
  areaName,
}: AreaWeekRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const isActiveCampaign = campaign.id === campaignId;
  const { currentData: stats } = useGetStatsQuery(
    { campaignId, areaId },
    { skip: !isActiveCampaign || campaign.status === 'ended' },
  );
  if (!isActiveCampaign) return null;

  const amounts = formatAmounts(Object.values(stats?.weekly ?? {}).at(-1) ?? {});
  return (
    <ListRow
      icon={ChartColumn}
      tone="event"
      title={areaName}
      subtitle={amounts ? `${amounts} this week` : 'See how it ranks'}
      onPress={() => navigation.popTo('Tabs', { screen: 'Stats', params: { areaId } })}
    />
  );
}
