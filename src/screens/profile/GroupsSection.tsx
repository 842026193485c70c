import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../components/common/ListRow';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Stack } from '../../components/common/Stack';
import { GroupRow } from '../../components/groups/GroupRow';
import { useMyGroups } from '../../hooks/useMyGroups';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MAX_ROW_COUNT = 3;

/** Renders nothing after a failed load. */
export function GroupsSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { groups, requestedGroups = [], isError } = useMyGroups();
  const visibleGroups = groups?.concat(requestedGroups).slice(0, MAX_ROW_COUNT);
  const openGroups = (): void => navigation.navigate('Groups');
  if (isError && !groups) return null;

  function renderContent(): ReactNode {
    if (visibleGroups?.length) {
      return visibleGroups.map((group) => <GroupRow key={group.id} group={group} />);
    }
    if (visibleGroups) {
      return (
        <ListRow
          icon={Users}
          title="Join or start a group"
          subtitle="Team up with your block or school"
          onPress={openGroups}
        />
      );
    }
    return <SkeletonRows rowCount={1} />;
  }

  return (
    <Stack gap="xs">
      <SectionHeader
        title="My groups"
        actionLabel={visibleGroups?.length ? 'See all' : undefined}
        onAction={openGroups}
      />
      {renderContent()}
    </Stack>
  );
}
