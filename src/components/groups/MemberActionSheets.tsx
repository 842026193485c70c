import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useRemoveGroupMemberMutation,
  useUpdateGroupMemberMutation,
  type GroupRead,
  type MemberRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ActionSheet } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { buildUserTarget } from '../moderation/safetyTarget';
import { useSafetyMenu } from '../moderation/useSafetyMenu';
import { listMemberActions, type MemberAction } from './memberActions';

interface MemberActionSheetsProps {
  group: GroupRead;
  /** The member whose menu is open. */
  member: MemberRead | null;
  onClose: () => void;
}

/** The menu for one member, and the confirmation of the chosen action. */
export function MemberActionSheets({
  group,
  member,
  onClose,
}: MemberActionSheetsProps): ReactElement {
  const viewerId = useCurrentUser().id;
  const { showToast } = useToast();
  const { listSafetyActions, safetySheets } = useSafetyMenu();
  const [chosenAction, setChosenAction] = useState<MemberAction | null>(null);
  const [updateMember, updateState] = useUpdateGroupMemberMutation();
  const [removeMember, removalState] = useRemoveGroupMemberMutation();
  const isRemoval = chosenAction?.nextRole === null;
  const { isLoading, error, reset } = isRemoval ? removalState : updateState;
  const actions = member ? listMemberActions(group, member, viewerId) : [];

  function closeConfirmation(): void {
    reset();
    setChosenAction(null);
  }

  async function runAction({ userId, nextRole, successMessage }: MemberAction): Promise<void> {
    const ids = { groupId: group.id, userId };
    const result = await (nextRole
      ? updateMember({ ...ids, memberUpdate: { role: nextRole } })
      : removeMember(ids));
    if (result.error) return;
    setChosenAction(null);
    showToast({ title: successMessage });
  }

  return (
    <>
      <ActionSheet
        visible={member !== null}
        title={member?.user.displayName ?? ''}
        actions={[
          ...actions.map((action) => ({
            label: action.label,
            icon: action.icon,
            destructive: action.nextRole === null,
            onPress: () => setChosenAction(action),
          })),
          ...(member ? listSafetyActions(buildUserTarget(member.user)) : []),
        ]}
        onClose={onClose}
      />
      <ConfirmSheet
        visible={chosenAction !== null}
        title={chosenAction?.confirmationTitle ?? ''}
        message={chosenAction?.confirmationMessage}
        confirmLabel={chosenAction?.label ?? ''}
        destructive={isRemoval}
        loading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => chosenAction && runAction(chosenAction)}
        onClose={closeConfirmation}
      />
      {safetySheets}
    </>
  );
}
