import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useCloseGroupMutation,
  useLeaveGroupMutation,
  type GroupRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface LeaveGroupSheetProps {
  group: GroupRead;
  visible: boolean;
  onClose: () => void;
}

/** The only member has nobody to promote, so their leaving closes the group. */
export function isOnlyMember(group: GroupRead): boolean {
  return group.isLastOrganizer && group.memberCount === 1;
}

function describeConsequences(group: GroupRead): string {
  if (isOnlyMember(group)) {
    return "Its upcoming events will be cancelled, and nobody will be able to find or join it. This can't be undone.";
  }
  return group.requiresApproval
    ? "Your past cleanups still count for the group. Your RSVPs to its events will be cancelled, and you'll need approval to come back."
    : 'Your past cleanups still count for the group, and you can rejoin any time.';
}

export function LeaveGroupSheet({ group, visible, onClose }: LeaveGroupSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const leaveMutation = useLeaveGroupMutation();
  const closeMutation = useCloseGroupMutation();
  const isClosing = isOnlyMember(group);
  const [sendRequest, { isLoading, error, reset }] = isClosing ? closeMutation : leaveMutation;

  function closeSheet(): void {
    reset();
    onClose();
  }

  function openMembers(): void {
    closeSheet();
    navigation.navigate('GroupMembers', { groupId: group.id });
  }

  async function handleConfirm(): Promise<void> {
    const result = await sendRequest({ groupId: group.id });
    if (result.error) return;
    onClose();
    showToast({ title: `You ${isClosing ? 'closed' : 'left'} ${group.name}` });
  }

  if (group.isLastOrganizer && !isClosing) {
    return (
      <ConfirmSheet
        visible={visible}
        title="Choose an organizer first"
        message="You're the only organizer. Make another member an organizer before you leave."
        confirmLabel="See members"
        onConfirm={openMembers}
        onClose={closeSheet}
      />
    );
  }
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={`${isClosing ? 'Close' : 'Leave'} ${group.name}?`}
      message={describeConsequences(group)}
      confirmLabel={isClosing ? 'Close group' : 'Leave group'}
      loading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={handleConfirm}
      onClose={closeSheet}
    />
  );
}
