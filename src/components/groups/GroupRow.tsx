import type { ReactElement } from 'react';

import type { GroupSummary } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { GROUP_TYPES } from './groupTypes';
import { MembershipBadge } from './MembershipBadge';

export function GroupRow({ group }: { group: GroupSummary }): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { label, icon, tone } = GROUP_TYPES[group.type];

  return (
    <ListRow
      leading={!isLargeText && <IconTile icon={icon} tone={tone} size={54} />}
      title={group.name}
      subtitle={joinDetails([label, group.homeArea.name])}
      subtitleLines={1}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <Row gap="sm" wrap>
        <AppText variant="caption" color="muted">
          {formatCount(group.memberCount, 'member')}
        </AppText>
        <MembershipBadge group={group} />
      </Row>
    </ListRow>
  );
}
