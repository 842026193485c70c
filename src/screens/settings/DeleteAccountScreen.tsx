import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import type { ToastContent } from '../../components/common/Toast';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { deleteAccount, type DeletionOutcome } from '../../store/accountDeletion';
import { useAppDispatch } from '../../store/hooks';
import { DeletionSummary } from './DeletionSummary';

const OUTCOME_TOASTS: Record<DeletionOutcome, ToastContent> = {
  deleted: { title: 'Your data was deleted', message: 'Thanks for cleaning up with us.' },
  unconfirmed: {
    variant: 'error',
    title: "Couldn't confirm the deletion",
    message: 'Sign in again. If your profile is still there, delete it once more.',
  },
};

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function confirmDeletion(): Promise<void> {
    setStep('deleting');
    setErrorMessage(null);
    try {
      showToast(OUTCOME_TOASTS[await dispatch(deleteAccount())]);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setStep('confirming');
    }
  }

  function closeSheet(): void {
    setStep('idle');
    setErrorMessage(null);
  }

  return (
    <Screen
      title="Delete my data"
      onBack={navigation.goBack}
      footer={
        <Button
          label="Delete my data"
          variant="danger"
          disabled={!isOnline}
          onPress={() => setStep('confirming')}
        />
      }
    >
      {!isOnline && <OfflineBanner message="You're offline. Connect to delete your data." />}
      <AppText color="muted">
        This closes your account and signs you out everywhere. If you sign in again, you start with
        an empty profile.
      </AppText>
      <DeletionSummary />
      <ConfirmSheet
        visible={step !== 'idle'}
        title="Delete your data for good?"
        message="Your profile, photos and points can't be brought back."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        loading={step === 'deleting'}
        error={errorMessage}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </Screen>
  );
}
