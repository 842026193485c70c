import BadgeX from 'lucide-react-native/icons/badge-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';

import type { FlagReason } from '../../api/generated/endpoints';
import type { Option } from '../common/option';

export const FLAG_REASON_OPTIONS: Option<FlagReason>[] = [
  { value: 'fake', label: 'Fake or misleading', icon: BadgeX },
  { value: 'offensive', label: 'Offensive or harmful', icon: MessageCircleWarning },
  { value: 'privacy', label: "Invades someone's privacy", icon: EyeOff },
  { value: 'spam', label: 'Spam or an ad', icon: Megaphone },
  { value: 'other', label: 'Something else', icon: CircleQuestionMark },
];
