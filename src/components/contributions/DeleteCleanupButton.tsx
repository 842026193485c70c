import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useDeleteContributionMutation,
  type ContributionRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { formatCount } from '../../utils/formatNumber';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface DeleteCleanupButtonProps {
  contribution: ContributionRead;
  onDeleted: () => void;
}

function describeConsequences({ points, reportId }: ContributionRead): string {
  const sentences = ['It comes off the map and every total.'];
  if (points > 0) sentences.push(`Your balance drops by ${formatCount(points, 'point')}.`);
  if (reportId) sentences.push('The trash report opens again.');
  return sentences.join(' ');
}

export function DeleteCleanupButton({
  contribution,
  onDeleted,
}: DeleteCleanupButtonProps): ReactElement {
  const { showToast } = useToast();
  const [deleteContribution, { isLoading, error, reset }] = useDeleteContributionMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function deleteCleanup(): Promise<void> {
    const result = await deleteContribution({ contributionId: contribution.id });
    if (result.error) return;
    closeSheet();
    showToast({ title: 'Cleanup deleted' });
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        aria-label="Delete cleanup"
        variant="floating"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Delete this cleanup?"
        message={describeConsequences(contribution)}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        loading={isLoading}
        error={error ? getErrorMessage(error) : null}
        onConfirm={deleteCleanup}
        onClose={closeSheet}
      />
    </>
  );
}
