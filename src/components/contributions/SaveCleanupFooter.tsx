import type { ReactElement } from 'react';

import { formatCount } from '../../utils/formatNumber';
import { previewPoints } from '../../utils/points';
import { SaveFooter } from '../offline/SaveFooter';
import {
  validateCleanup,
  type CleanupInput,
  type CleanupOrigin,
  type CleanupValues,
} from './cleanupValues';
import { describePointsCap } from './pointsText';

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
  const { input, error } = validateCleanup(values, origin);
  const preview = input && previewPoints({ ...origin, ...input });
  const sign = isAlreadyAwarded ? '' : '+';

  return (
    <SaveFooter
      label={preview ? `Save · ${sign}${formatCount(preview.points, 'point')}` : 'Save'}
      hint={preview?.cap ? describePointsCap(preview.cap) : error}
      input={input}
      onSave={onSave}
    />
  );
}
