import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/apiError';
import { useGetGroupQuery } from '../../api/generated/endpoints';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { GROUP_TYPES } from '../../components/groups/groupTypes';
import { JoinRequestRow } from '../../components/groups/JoinRequestRow';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/formatNumber';

export function JoinRequestsScreen({
  navigation,
  route,
}: RootScreenProps<'JoinRequests'>): ReactElement {
  const { groupId } = route.params;
  const { currentData: group } = useGetGroupQuery({ groupId });
  const list = usePagedList('listJoinRequests', { groupId });

  if (getErrorCode(list.error) === 'organizer_required') {
    return (
      <Screen title="Join requests" onBack={navigation.goBack}>
        <EmptyState
          illustration="groups"
          title="For organizers only"
          message="Only this group's organizers can answer its requests."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Join requests" scroll={false} onBack={navigation.goBack}>
      <PagedList
        {...list}
        errorTitle="Couldn't load requests"
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <JoinRequestRow key={item.user.id} groupId={groupId} request={item} />
        )}
        header={
          group && (
            <Card style={styles.groupCard}>
              <ListRow
                icon={GROUP_TYPES[group.type].icon}
                tone={GROUP_TYPES[group.type].tone}
                title={group.name}
                subtitle={formatCount(group.memberCount, 'member')}
                onPress={() => navigation.popTo('GroupDetail', { groupId })}
              />
            </Card>
          )
        }
        empty={
          <EmptyState
            illustration="groups"
            title="Nobody is waiting"
            message="You'll get an update in your inbox when someone asks to join."
            actionLabel="See members"
            onAction={() => navigation.replace('GroupMembers', { groupId })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ groupCard: { paddingVertical: spacing.sm } });
