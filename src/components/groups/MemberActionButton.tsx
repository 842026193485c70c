import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { GroupRead } from '../../api/generated/endpoints';
import { useDefaultGroup } from '../../hooks/useDefaultGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { TrashBagIcon } from '../common/TrashBagIcon';

/** The group page's main action for an organizer or a member. */
export function MemberActionButton({ group }: { group: GroupRead }): ReactElement {
  const navigation = useAppNavigation();
  const { saveDefaultGroup } = useDefaultGroup();

  function logCleanup(): void {
    saveDefaultGroup(group.id);
    navigation.navigate('LogCleanup');
  }

  if (group.myRole === 'organizer') {
    return (
      <Button
        label="Host an event"
        icon={Plus}
        onPress={() => navigation.navigate('EventForm', { groupId: group.id })}
      />
    );
  }
  return <Button label="Log a cleanup" icon={TrashBagIcon} onPress={logCleanup} />;
}
