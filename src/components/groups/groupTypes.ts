import Building2 from 'lucide-react-native/icons/building-2';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Users from 'lucide-react-native/icons/users';

import type { GroupType } from '../../api/generated/endpoints';
import type { Tone } from '../../styles/theme';
import type { IconComponent } from '../common/Icon';

export const GROUP_TYPES: Record<GroupType, { label: string; icon: IconComponent; tone: Tone }> = {
  block: { label: 'Block', icon: Building2, tone: 'contribution' },
  school: { label: 'School', icon: GraduationCap, tone: 'points' },
  org: { label: 'Organization', icon: HeartHandshake, tone: 'event' },
  other: { label: 'Group', icon: Users, tone: 'report' },
};
