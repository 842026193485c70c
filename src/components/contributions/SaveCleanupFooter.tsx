import type { ReactElement } from 'react';

import { usePointsToday } from '../../hooks/usePointsToday';
import { sumOtherPoints } from '../../utils/dailyPoints';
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
  /** Set when editing an awarded cleanup, whose points are then a new total, not a gain. */
  contributionId?: string;
  /** A rejection is shown above the button. */
  onSave: (input: CleanupInput) => Promise<void>;
}

/** The Save button with its points preview, or with the reason why it is disabled. */
export function SaveCleanupFooter({
  values,
  origin = {},
  contributionId,
  onSave,
}: SaveCleanupFooterProps): ReactElement {
  const { input, error } = validateCleanup(values, origin);
  const pointsEarnedToday = sumOtherPoints(usePointsToday(), contributionId);
  const preview = input && previewPoints({ ...origin, ...input, pointsEarnedToday });
  const sign = contributionId ? '' : '+';

  return (
    <SaveFooter
      label={preview ? `Save · ${sign}${formatCount(preview.points, 'point')}` : 'Save'}
      hint={preview?.cap ? describePointsCap(preview.cap) : error}
      input={input}
      onSave={onSave}
    />
  );
}
