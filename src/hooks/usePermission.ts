import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../context/PlatformContext';
import { createEmitter } from '../platform/createEmitter';
import type { PermissionName, PermissionStatus } from '../platform/types';

/** Lets every mounted hook see the answer to a prompt that one of them showed. */
const promptCompletions = createEmitter<void>();

interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export function isPermissionDenied(status: PermissionStatus | null): boolean {
  return status === 'blocked' || status === 'unavailable';
}

/** Tracks a permission, and checks it again whenever the app returns to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function refreshStatus(): void {
      permissions.checkPermission(name).then(setStatus, () => setStatus('unavailable'));
    }

    refreshStatus();
    const unsubscribe = promptCompletions.subscribe(refreshStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [name, permissions]);

  const requestPermission = useCallback(
    () => permissions.requestPermission(name).finally(promptCompletions.emitValue),
    [name, permissions],
  );

  return { status, requestPermission, openSettings: permissions.openSettings };
}
