import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GroupRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DetailTitle } from '../common/DetailTitle';
import { buildFigure, FigureRow } from '../common/FigureRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { UserAvatarStack } from '../events/UserAvatars';
import { GROUP_TYPES } from './groupTypes';

interface GroupOverviewProps {
  group: GroupRead;
  onInvite: () => unknown;
}

function MemberPreview({ group }: { group: GroupRead }): ReactElement {
  const navigation = useAppNavigation();
  const countLabel = formatCount(group.memberCount, 'member');

  return (
    <AppPressable
      aria-label={`See ${countLabel}`}
      onPress={() => navigation.navigate('GroupMembers', { groupId: group.id })}
      style={styles.memberPreview}
    >
      <UserAvatarStack users={group.memberPreview} />
      <AppText variant="caption" color="muted" style={styles.memberCount}>
        {countLabel}
      </AppText>
    </AppPressable>
  );
}

/** The top of the group page: name, members and totals. */
export function GroupOverview({ group, onInvite }: GroupOverviewProps): ReactElement {
  const { name: areaName, boroughName } = group.homeArea;

  return (
    <>
      <Stack gap="xs">
        <DetailTitle title={group.name} />
        <AppText variant="caption" color="muted">
          {joinDetails([
            GROUP_TYPES[group.type].label,
            boroughName ? `${areaName}, ${boroughName}` : areaName,
            group.canViewContent
              ? group.requiresApproval && 'By approval'
              : formatCount(group.memberCount, 'member'),
          ])}
        </AppText>
      </Stack>
      {!group.isClosed && group.canViewContent && (
        <Row gap="sm" justify="space-between" wrap>
          <MemberPreview group={group} />
          {group.myRole !== null && (
            <Button
              label="Invite"
              icon={UserPlus}
              variant="tinted"
              size="small"
              onPress={onInvite}
            />
          )}
        </Row>
      )}
      <FigureRow
        figures={[
          buildFigure(group.totalBags, 'bag'),
          buildFigure(Math.round(group.totalPounds), 'pound'),
          buildFigure(group.points, 'point'),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  memberPreview: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  memberCount: { flexShrink: 1 },
});
