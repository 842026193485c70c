import Route from 'lucide-react-native/icons/route';
import { memo, type ReactElement } from 'react';

import type { ContributionRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAmounts, joinDetails } from '../../utils/formatAmount';
import { formatRelativeTime } from '../../utils/formatTime';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { TrashBagIcon } from '../common/TrashBagIcon';
import { RouteOutline } from '../routes/RouteOutline';
import { getAuthorName } from './cleanupSummary';

export const CleanupRow = memo(function CleanupRow({
  contribution,
}: {
  contribution: ContributionRead;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, kind, isMine, loggedAt, areaNames, points, routeOutline } = contribution;

  return (
    <ListRow
      icon={kind === 'route' ? Route : TrashBagIcon}
      leading={routeOutline && <RouteOutline outline={routeOutline} />}
      title={formatAmounts(contribution)}
      subtitle={joinDetails([
        !isMine && getAuthorName(contribution),
        formatRelativeTime(loggedAt),
        areaNames.neighborhood ?? 'Area pending',
      ])}
      trailing={<Badge label={`+${points}`} tone="points" />}
      onPress={() => navigation.push('CleanupDetail', { contributionId: id })}
    />
  );
});
