import { OPEN_REDEMPTIONS } from '../../storage/openRedemptions';
import type { ReceivedRedemption } from '../../utils/redemptions';
import { useStoredValue } from '../useStoredValue';

export function useOpenRedemptions(): ReceivedRedemption[] {
  const [redemptions] = useStoredValue(OPEN_REDEMPTIONS);
  return redemptions ?? [];
}
