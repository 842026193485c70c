import { millisecondsInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import type { StoredValueDefinition } from '../storage/storedValue';
import { usePermissionPrompt } from './usePermissionPrompt';
import { useStoredValue } from './useStoredValue';

const LAST_PROMPT_TIMESTAMP: StoredValueDefinition<number> = {
  key: 'lastNotificationPromptTimestamp',
  version: 1,
  schema: z.number(),
};

interface NotificationPrompt {
  /** The caller must render this element. */
  promptSheet: ReactElement;
  promptForNotifications: (reason: string) => void;
}

/** Offers notifications after an action that will cause some, at most once a week. */
export function useNotificationPrompt(): NotificationPrompt {
  const [reason, setReason] = useState<string>();
  const [lastTimestamp, setLastTimestamp] = useStoredValue(LAST_PROMPT_TIMESTAMP);
  const { status, ensurePermission, permissionSheet } = usePermissionPrompt(
    'notifications',
    reason,
  );

  function promptForNotifications(nextReason: string): void {
    const wasPromptedRecently =
      lastTimestamp !== null && Date.now() - lastTimestamp < millisecondsInWeek;
    if (status !== 'requestable' || wasPromptedRecently) return;
    setLastTimestamp(Date.now());
    setReason(nextReason);
    void ensurePermission();
  }

  return { promptSheet: permissionSheet, promptForNotifications };
}
