import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useJoinGroupMutation,
  useWithdrawJoinRequestMutation,
  type GroupRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { Button } from '../common/Button';
import { useGroupCache } from './useGroupCache';

interface JoinGroupButtonProps {
  group: GroupRead;
  /** Receives the group after the user has joined it or asked to. */
  onJoin: (group: GroupRead) => void;
}

/** Joins, asks to join or withdraws the request, for a viewer who is not a member. */
export function JoinGroupButton({ group, onJoin }: JoinGroupButtonProps): ReactElement {
  const { showToast } = useToast();
  const cacheGroup = useGroupCache();
  const [joinGroup, { isLoading: isJoining }] = useJoinGroupMutation();
  const [withdrawRequest, { isLoading: isWithdrawing }] = useWithdrawJoinRequestMutation();

  async function handleJoin(): Promise<void> {
    const { data: updatedGroup, error } = await joinGroup({ groupId: group.id });
    if (!updatedGroup) {
      showToast({ variant: 'error', title: "Couldn't join", message: getErrorMessage(error) });
      return;
    }
    cacheGroup(updatedGroup);
    onJoin(updatedGroup);
  }

  async function handleWithdraw(): Promise<void> {
    const { error } = await withdrawRequest({ groupId: group.id });
    if (error)
      showToast({ variant: 'error', title: "Couldn't withdraw", message: getErrorMessage(error) });
    else cacheGroup({ ...group, hasPendingRequest: false });
  }

  if (group.hasPendingRequest) {
    return (
      <Button
        label="Withdraw request"
        variant="neutral"
        loading={isWithdrawing}
        onPress={handleWithdraw}
      />
    );
  }
  return (
    <Button
      label={group.joinRequiresApproval ? 'Ask to join' : 'Join group'}
      loading={isJoining}
      onPress={handleJoin}
    />
  );
}
