import * as z from 'zod';

import type { StoredValueDefinition } from '../storage/storedValue';
import { useStoredValue } from './useStoredValue';

const ARE_EVENT_REMINDERS_ENABLED: StoredValueDefinition<boolean> = {
  key: 'areEventRemindersEnabled',
  version: 1,
  schema: z.boolean(),
};

/** Reminders are scheduled on the device, so the device stores this preference. */
export function useEventRemindersPreference(): [boolean, (isEnabled: boolean) => void] {
  const [isEnabled, setIsEnabled] = useStoredValue(ARE_EVENT_REMINDERS_ENABLED);
  return [isEnabled ?? true, setIsEnabled];
}
