import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupFormScreen } from './GroupFormScreen';
import { GroupMembersScreen } from './GroupMembersScreen';
import { GroupsScreen } from './GroupsScreen';
import { JoinRequestsScreen } from './JoinRequestsScreen';

export const groupScreens: ScreenDefinitions = {
  Groups: { component: GroupsScreen, path: 'groups' },
  GroupDetail: { component: GroupDetailScreen, path: 'groups/:groupId' },
  GroupMembers: { component: GroupMembersScreen },
  JoinRequests: { component: JoinRequestsScreen },
  GroupForm: { component: GroupFormScreen, isModal: true },
};
