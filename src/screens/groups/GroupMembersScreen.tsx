import { useState, type ReactElement } from 'react';

import { getErrorCode } from '../../api/apiError';
import { useGetGroupQuery, type MemberRead } from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ListSearchField } from '../../components/groups/ListSearchField';
import { listMemberActions } from '../../components/groups/memberActions';
import { MemberActionSheets } from '../../components/groups/MemberActionSheets';
import { MemberRow } from '../../components/groups/MemberRow';
import { MembersOnlyCard } from '../../components/groups/MembersOnlyCard';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { formatCount } from '../../utils/formatNumber';

export function GroupMembersScreen({
  navigation,
  route,
}: RootScreenProps<'GroupMembers'>): ReactElement {
  const { groupId } = route.params;
  const viewerId = useCurrentUser().id;
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<MemberRead | null>(null);
  const query = useDebouncedValue(searchText.trim());
  const { currentData: group } = useGetGroupQuery({ groupId });
  const list = usePagedList('listGroupMembers', { groupId, query });

  function renderMember({ item: member }: { item: MemberRead }): ReactElement {
    const isViewer = member.user.id === viewerId;
    const hasActions =
      group && (!isViewer || listMemberActions(group, member, viewerId).length > 0);
    return (
      <MemberRow
        member={member}
        isViewer={isViewer}
        onOpenMenu={hasActions ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  if (getErrorCode(list.error) === 'membership_required') {
    return (
      <Screen title="Members" onBack={navigation.goBack}>
        <MembersOnlyCard />
      </Screen>
    );
  }
  return (
    <Screen
      title={group ? formatCount(group.memberCount, 'member') : 'Members'}
      scroll={false}
      onBack={navigation.goBack}
    >
      <ListSearchField label="Search members" value={searchText} onChangeText={setSearchText} />
      <PagedList
        {...list}
        errorTitle="Couldn't load members"
        keyExtractor={({ user }) => user.id}
        renderItem={renderMember}
        empty={
          <EmptyState
            illustration="search"
            title="No members found"
            message="Check the spelling, or try part of the name."
          />
        }
      />
      {group && (
        <MemberActionSheets
          group={group}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
