import { useState, type ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useAppSelector } from '../../store/hooks';
import { selectIsImportingPhoto } from '../../store/photoImportSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const STORAGE_ERROR_MESSAGE = "Couldn't save on this phone. Free up some space and try again.";

interface SaveFooterProps<Input> {
  label: string;
  hint: string | null;
  /** The result of a valid form. Null disables the button. */
  input: Input | null;
  /** A rejection is shown above the button. */
  onSave: (input: Input) => Promise<void>;
}

/** The footer of a form whose result goes into the queue. */
export function SaveFooter<Input>({
  label,
  hint,
  input,
  onSave,
}: SaveFooterProps<Input>): ReactElement {
  const isImportingPhoto = useAppSelector(selectIsImportingPhoto);
  const displayedHint = isImportingPhoto ? 'Adding your photo…' : hint;
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  async function saveInput(): Promise<void> {
    if (!input) return;
    setIsSaving(true);
    setSaveError(null);
    try {
      await onSave(input);
    } catch (failure) {
      setSaveError(isApiError(failure) ? getErrorMessage(failure) : STORAGE_ERROR_MESSAGE);
      setIsSaving(false);
    }
  }

  return (
    <>
      {saveError && <Notice tone="error" message={saveError} />}
      {displayedHint && (
        <AppText
          variant="caption"
          color="muted"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
        >
          {displayedHint}
        </AppText>
      )}
      <Button
        label={label}
        disabled={!input || isImportingPhoto}
        loading={isSaving}
        onPress={saveInput}
      />
    </>
  );
}
