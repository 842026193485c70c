import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useApproveJoinRequestMutation,
  useDeclineJoinRequestMutation,
  type JoinRequestRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatRelativeTime } from '../../utils/formatTime';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { UserAvatar } from '../events/UserAvatars';

interface JoinRequestRowProps {
  groupId: string;
  request: JoinRequestRead;
}

/** Holds state, so a recycling list must give it a `key`. */
export function JoinRequestRow({ groupId, request }: JoinRequestRowProps): ReactElement {
  const { id: userId, displayName } = request.user;
  const { showToast } = useToast();
  const isLargeText = useIsLargeText();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const [approveRequest, { isLoading: isApproving }] = useApproveJoinRequestMutation();
  const [declineRequest, { isLoading: isDeclining }] = useDeclineJoinRequestMutation();

  function showResult(error: unknown, successMessage: string): void {
    showToast(
      error
        ? { variant: 'error', title: "Couldn't send your answer", message: getErrorMessage(error) }
        : { title: successMessage },
    );
  }

  async function handleApprove(): Promise<void> {
    const { error } = await approveRequest({ groupId, userId });
    showResult(error, `${displayName} is now a member`);
  }

  async function handleDecline(): Promise<void> {
    setIsConfirmingDecline(false);
    const { error } = await declineRequest({ groupId, userId });
    showResult(error, 'Request declined');
  }

  const buttons = (
    <Row gap="sm">
      <IconButton
        icon={X}
        aria-label={`Decline ${displayName}`}
        loading={isDeclining}
        disabled={isApproving}
        onPress={() => setIsConfirmingDecline(true)}
      />
      <Button
        label="Approve"
        aria-label={`Approve ${displayName}`}
        variant="tinted"
        size="small"
        loading={isApproving}
        disabled={isDeclining}
        onPress={handleApprove}
      />
    </Row>
  );

  return (
    <>
      <ListRow
        leading={<UserAvatar user={request.user} />}
        title={displayName}
        titleLines={4}
        subtitle={formatRelativeTime(request.requestedAt)}
        action={!isLargeText && buttons}
      >
        {isLargeText && buttons}
      </ListRow>
      <ConfirmSheet
        destructive
        visible={isConfirmingDecline}
        title={`Decline ${displayName}?`}
        message="We'll let them know. They can ask again later."
        confirmLabel="Decline request"
        onConfirm={handleDecline}
        onClose={() => setIsConfirmingDecline(false)}
      />
    </>
  );
}
