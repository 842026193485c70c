import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useBlockUserMutation } from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import type { NamedUser } from './safetyTarget';

const BLOCK_EFFECTS = [
  { icon: EyeOff, title: "You won't see their posts", subtitle: 'No cleanups, reports or photos' },
  { icon: BellOff, title: "They won't be told", subtitle: 'They can still see what you post' },
  { icon: Undo, title: 'Unblock any time', subtitle: 'In Settings, under Blocked users' },
];

interface BlockSheetProps {
  user: NamedUser;
  visible: boolean;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ user, visible, onBlocked, onClose }: BlockSheetProps): ReactElement {
  const { showToast } = useToast();
  const [blockUser, { isLoading, error, reset }] = useBlockUserMutation();

  function closeSheet(): void {
    reset();
    onClose();
  }

  async function confirmBlock(): Promise<void> {
    const result = await blockUser({ userId: user.id });
    if (result.error) return;
    onClose();
    showToast({ title: `You blocked ${user.displayName}` });
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={`Block ${user.displayName}?`}
      confirmLabel="Block"
      loading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={confirmBlock}
      onClose={closeSheet}
    >
      <Stack gap="none">
        {BLOCK_EFFECTS.map((effect) => (
          <ListRow key={effect.title} tone="neutral" {...effect} />
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
