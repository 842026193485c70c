import { useRef, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/platform/types';
import { SystemDialog } from '../device/SystemDialog';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  const inputRef = useRef<HTMLInputElement>(null);
  if (!props.isVisible) return null;

  function handleAction(action: string): void {
    if (action === 'Cancel') props.onCancel();
    else if (inputRef.current?.reportValidity()) props.onConfirm(inputRef.current.value);
  }

  return (
    <SystemDialog title={`Pick a ${props.mode}`} actions={['Cancel', 'OK']} onAction={handleAction}>
      <input
        ref={inputRef}
        className="text-input"
        aria-label={props.mode === 'date' ? 'Date picker' : 'Time picker'}
        type={props.mode}
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        required
      />
    </SystemDialog>
  );
}
