import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Notice icon={CloudOff} message={message} />;
}
