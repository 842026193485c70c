import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { IconTile } from '../common/IconTile';
import { StateMessage } from '../common/StateMessage';

export function MembersOnlyCard(): ReactElement {
  return (
    <StateMessage
      card
      graphic={<IconTile icon={Lock} size={56} round />}
      title="For members only"
      message="Only approved members can see who is in this group and when it meets."
    />
  );
}
