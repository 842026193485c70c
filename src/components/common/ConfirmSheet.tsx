import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Blocks dismissal while the confirmed action is in progress. */
  loading?: boolean;
  error?: string | null;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} dismissible={!loading} onClose={onClose}>
      {message ? <AppText color="muted">{message}</AppText> : null}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" disabled={loading} onPress={onClose} />
    </Sheet>
  );
}
