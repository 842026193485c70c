import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import type { GroupRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { useSafetyMenu } from '../moderation/useSafetyMenu';
import { isOnlyMember, LeaveGroupSheet } from './LeaveGroupSheet';

interface GroupMenuProps {
  group: GroupRead;
  /** False when the group's campaign has ended or is not the active one. */
  isEditable: boolean;
}

export function GroupMenu({ group, isEditable }: GroupMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leave' | null>(null);
  const { listSafetyActions, safetySheets } = useSafetyMenu();
  const routeParams = { groupId: group.id };

  const actions: SheetAction[] = [];
  if (group.myRole === 'organizer') {
    if (isEditable) {
      actions.push({
        label: 'Edit group',
        icon: Pencil,
        onPress: () => navigation.navigate('GroupForm', routeParams),
      });
    }
    actions.push({
      label: 'Manage members',
      icon: Users,
      onPress: () => navigation.navigate('GroupMembers', routeParams),
    });
  } else {
    actions.push(...listSafetyActions({ kind: 'group', reference: group.id }));
  }
  if (group.myRole !== null) {
    actions.push({
      label: isOnlyMember(group) ? 'Close group' : 'Leave group',
      icon: LogOut,
      destructive: true,
      onPress: () => setOpenSheet('leave'),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="floating"
        aria-label="Group options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={group.name}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <LeaveGroupSheet
        group={group}
        visible={openSheet === 'leave'}
        onClose={() => setOpenSheet(null)}
      />
      {safetySheets}
    </>
  );
}
