import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { formatQueueCount } from '../../components/offline/describeQueueItem';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { identifier } = useCurrentUser();
  const unsentItems = useAppSelector(selectQueueItems);
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>('idle');
  const hasUnsentItems = unsentItems.length > 0;

  function confirmSignOut(): void {
    setStep('signingOut');
    void dispatch(signOut());
  }

  function openUnsentItems(): void {
    setStep('idle');
    navigation.navigate('PendingItems');
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        subtitle={identifier}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        visible={step !== 'idle'}
        title="Sign out?"
        message={`To come back, ask for a new code for ${identifier}.`}
        confirmLabel={hasUnsentItems ? 'Sign out anyway' : 'Sign out'}
        destructive={hasUnsentItems}
        loading={step === 'signingOut'}
        onConfirm={confirmSignOut}
        onClose={() => setStep('idle')}
      >
        {hasUnsentItems && (
          <Notice
            icon={CloudOff}
            title={`${formatQueueCount(unsentItems)} not sent yet`}
            message="Anything unsent waits on this phone, and won't count until you sign in here again."
            actionLabel="See what's waiting"
            onAction={openUnsentItems}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
