import Building2 from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Users from 'lucide-react-native/icons/users';

import type { GroupType } from '../../api/generated/endpoints';
import type { IconComponent } from '../common/Icon';

export const GROUP_TYPES: Record<GroupType, { label: string; icon: IconComponent }> = {
  block: { label: 'Block', icon: Building2 },
  school: { label: 'School', icon: GraduationCap },
  org: { label: 'Organization', icon: HeartHandshake },
  other: { label: 'Other group', icon: Users },
};
