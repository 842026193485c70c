import { useState, type ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { formatCount } from '../../utils/formatNumber';
import { previewPoints } from '../../utils/points';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import {
  validateCleanup,
  type CleanupInput,
  type CleanupOrigin,
  type CleanupValues,
} from './cleanupValues';
import { describePointsCap } from './pointsText';

const STORAGE_ERROR_MESSAGE = "Couldn't save on this phone. Free up some space and try again.";

interface SaveCleanupFooterProps {
  values: CleanupValues;
  origin?: CleanupOrigin;
  /** Shows the points as the cleanup's new total, not as a gain. */
  isAlreadyAwarded?: boolean;
  /** A rejection is shown above the button. */
  onSave: (input: CleanupInput) => Promise<void>;
}

/** The Save button with its points preview, or with the reason why it is disabled. */
export function SaveCleanupFooter({
  values,
  origin = {},
  isAlreadyAwarded = false,
  onSave,
}: SaveCleanupFooterProps): ReactElement {
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const { input, error } = validateCleanup(values, origin);
  const preview = input && previewPoints({ ...origin, ...input });
  const hint = preview?.cap ? describePointsCap(preview.cap) : error;
  const sign = isAlreadyAwarded ? '' : '+';

  async function saveCleanup(): Promise<void> {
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
      {hint && (
        <AppText variant="caption" color="muted" align="center" aria-live="polite">
          {hint}
        </AppText>
      )}
      <Button
        label={preview ? `Save · ${sign}${formatCount(preview.points, 'point')}` : 'Save'}
        disabled={!input}
        loading={isSaving}
        onPress={saveCleanup}
      />
    </>
  );
}
