import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroupSummary } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GroupBanner } from './GroupBanner';
import { MembershipBadge } from './MembershipBadge';

interface GroupCardProps {
  group: GroupSummary;
  /** Defaults to the parent's width. */
  width?: number;
}

export function GroupCard({ group, width }: GroupCardProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Card
      padded={false}
      style={[styles.card, { width }]}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <GroupBanner type={group.type} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {group.name}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {joinDetails([formatCount(group.memberCount, 'member'), group.homeArea.name])}
        </AppText>
      </View>
      {group.myRole !== 'member' && (
        <View style={styles.badge}>
          <MembershipBadge group={group} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, overflow: 'hidden' },
  text: { gap: 2, padding: spacing.md },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
