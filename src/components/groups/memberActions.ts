import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { GroupRead, MemberRead, MembershipRole } from '../../api/generated/endpoints';
import type { IconComponent } from '../common/Icon';

export interface MemberAction {
  userId: string;
  /** Null removes the member from the group. */
  nextRole: MembershipRole | null;
  label: string;
  icon: IconComponent;
  confirmationTitle: string;
  confirmationMessage: string;
  successMessage: string;
}

/** Returns what the viewer may do to `member`. The server enforces the same rules. */
export function listMemberActions(
  group: GroupRead,
  member: MemberRead,
  viewerId: string,
): MemberAction[] {
  if (group.myRole !== 'organizer') return [];
  const { id: userId, displayName: name } = member.user;

  const promotion: MemberAction = {
    userId,
    nextRole: 'organizer',
    label: 'Make organizer',
    icon: ShieldCheck,
    confirmationTitle: `Make ${name} an organizer?`,
    confirmationMessage: 'Organizers host events, edit the group and manage its members.',
    successMessage: `${name} is now an organizer`,
  };
  const demotion: MemberAction = {
    userId,
    nextRole: 'member',
    label: 'Remove as organizer',
    icon: ShieldOff,
    confirmationTitle: `Remove ${name} as an organizer?`,
    confirmationMessage: 'They stay in the group as a member.',
    successMessage: `${name} is now a member`,
  };
  const selfDemotion: MemberAction = {
    ...demotion,
    label: 'Step down',
    confirmationTitle: 'Step down as an organizer?',
    confirmationMessage:
      'You stay in the group. Only another organizer can give you the role back.',
    successMessage: "You're now a member",
  };
  const removal: MemberAction = {
    userId,
    nextRole: null,
    label: 'Remove from group',
    icon: UserMinus,
    confirmationTitle: `Remove ${name}?`,
    confirmationMessage:
      "Their past cleanups still count for the group. They'll need approval to come back.",
    successMessage: `${name} was removed`,
  };

  if (userId === viewerId) return group.isLastOrganizer ? [] : [selfDemotion];
  if (member.role === 'member') return [promotion, removal];
  return member.isCreator ? [] : [demotion, removal];
}
