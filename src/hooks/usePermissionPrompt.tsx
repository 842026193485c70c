import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { PERMISSION_TEXT } from '../config/permissionText';
import { usePlatform } from '../context/PlatformContext';
import type { PermissionName, PermissionStatus } from '../platform/types';
import { usePermission } from './usePermission';

interface PermissionPrompt {
  status: PermissionStatus | null;
  /** Resolves with whether the permission is granted, after asking for it if necessary. */
  ensurePermission: () => Promise<boolean>;
  /** The caller must render this element. */
  permissionSheet: ReactElement;
}

interface OpenPrompt {
  isRequestable: boolean;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows `reason` before the system prompt, or with a settings link once that is blocked. */
export function usePermissionPrompt(name: PermissionName, reason?: string): PermissionPrompt {
  const { permissions } = usePlatform();
  const { status, requestPermission, openSettings } = usePermission(name);
  const [prompt, setPrompt] = useState<OpenPrompt | null>(null);
  const text = PERMISSION_TEXT[name];

  async function ensurePermission(): Promise<boolean> {
    const currentStatus = await permissions.checkPermission(name);
    if (currentStatus === 'granted') return true;

    const isRequestable = currentStatus === 'requestable';
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setPrompt({ isRequestable, resolve }),
    );
    setPrompt(null);
    if (!isConfirmed) return false;
    if (isRequestable) return (await requestPermission()) === 'granted';
    await openSettings();
    return false;
  }

  const permissionSheet = (
    <ConfirmSheet
      visible={prompt !== null}
      title={prompt?.isRequestable ? text.requestTitle : text.deniedTitle}
      message={reason ?? text.reason}
      confirmLabel={prompt?.isRequestable ? 'Continue' : 'Open Settings'}
      cancelLabel="Not now"
      onConfirm={() => prompt?.resolve(true)}
      onClose={() => prompt?.resolve(false)}
    />
  );

  return { status, ensurePermission, permissionSheet };
}
