import { useState, type ReactElement } from 'react';

import { cacheReport } from '../../api/cacheReport';
import { getErrorMessage } from '../../api/errorMessages';
import { useReleaseClaimMutation } from '../../api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function ReleaseClaimButton({ reportId }: { reportId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [releaseClaim, { isLoading, error, reset }] = useReleaseClaimMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmRelease(): Promise<void> {
    const { data: report } = await releaseClaim({ reportId });
    if (report) dispatch(cacheReport(report));
  }

  return (
    <>
      <Button
        label="Release"
        aria-label="Release claim"
        variant="neutral"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Release your claim?"
        message="The report opens again, so that a neighbor can take it."
        confirmLabel="Release claim"
        cancelLabel="Keep it"
        loading={isLoading}
        error={error ? getErrorMessage(error) : null}
        onConfirm={confirmRelease}
        onClose={closeSheet}
      />
    </>
  );
}
