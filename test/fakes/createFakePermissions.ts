import type { PermissionName, PermissionStatus } from '../../src/platform/types';

/** Every permission starts granted, and a prompt grants unless `setPromptResult` says otherwise. */
export function createFakePermissions() {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const promptResults = new Map<PermissionName, PermissionStatus>();
  const getStatus = (name: PermissionName) => statuses.get(name) ?? 'granted';

  return {
    checkPermission: jest.fn(async (name: PermissionName) => getStatus(name)),
    requestPermission: jest.fn(async (name: PermissionName) => {
      if (getStatus(name) === 'requestable') {
        statuses.set(name, promptResults.get(name) ?? 'granted');
      }
      return getStatus(name);
    }),
    openSettings: jest.fn(async () => {}),
    setStatus(name: PermissionName, status: PermissionStatus) {
      statuses.set(name, status);
    },
    setPromptResult(name: PermissionName, status: PermissionStatus) {
      promptResults.set(name, status);
    },
  };
}
