import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { getErrorCode } from '../../api/apiError';
import {
  type RedemptionRead,
  type RedemptionStatus,
  useLookUpRedemptionCodeMutation,
  useMarkRedemptionUsedMutation,
} from '../../api/generated/endpoints';
import { generateId } from '../../utils/generateId';

/** `accepted` means that this device used the code; `used` that it was used before. */
export type ValidationOutcome = RedemptionStatus | 'accepted';

interface ValidationResult {
  redemption: RedemptionRead;
  outcome: ValidationOutcome;
  /** A retry after a lost response repeats it, and is then not refused as a second use. */
  requestId: string;
}

interface CodeValidation {
  result: ValidationResult | null;
  error: unknown;
  isLoading: boolean;
  lookUpCode: (code: string) => Promise<void>;
  markCodeUsed: () => Promise<void>;
  clearResult: () => void;
}

function getRefusalOutcome(error: unknown): ValidationOutcome | null {
  const code = getErrorCode(error);
  if (code === 'redemption_used') return 'used';
  return code === 'redemption_expired' ? 'expired' : null;
}

export function useCodeValidation(): CodeValidation {
  const [sendLookup, lookupState] = useLookUpRedemptionCodeMutation();
  const [sendUse, markUsedState] = useMarkRedemptionUsedMutation();
  const [result, setResult] = useState<ValidationResult | null>(null);
  const [error, setError] = useState<unknown>(null);

  function clearResult(): void {
    setResult(null);
    setError(null);
  }

  async function lookUpCode(code: string): Promise<void> {
    clearResult();
    const response = await sendLookup({ codeLookup: { code } });
    if (!response.data) return setError(response.error);
    setResult({
      redemption: response.data,
      outcome: response.data.status,
      requestId: generateId(),
    });
  }

  async function markCodeUsed(): Promise<void> {
    if (!result) return;
    setError(null);
    const { redemption, requestId } = result;
    const response = await sendUse({ redemptionId: redemption.id, redemptionUse: { requestId } });
    const outcome = response.data ? 'accepted' : getRefusalOutcome(response.error);
    if (!outcome) return setError(response.error);
    setResult({ ...result, outcome });
    void notificationAsync(
      response.data ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  }

  const isLoading = lookupState.isLoading || markUsedState.isLoading;
  return { result, error, isLoading, lookUpCode, markCodeUsed, clearResult };
}
