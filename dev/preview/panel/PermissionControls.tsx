import type { ReactElement } from 'react';

import type { PermissionName, PermissionStatus } from '../../../src/platform/types';
import { controlsStore, updateControls } from '../controls';
import { useStoreValue } from '../valueStore';
import { ChoiceRow } from './ChoiceRow';

const PERMISSION_ROWS: { name: PermissionName; label: string }[] = [
  { name: 'location', label: 'Location' },
  { name: 'backgroundLocation', label: 'Location when locked' },
  { name: 'camera', label: 'Camera' },
  { name: 'photoLibrary', label: 'Photo library' },
  { name: 'notifications', label: 'Notifications' },
];

const STATUS_OPTIONS: Record<string, PermissionStatus> = {
  Allowed: 'granted',
  Ask: 'requestable',
  Denied: 'blocked',
};

export function PermissionControls(): ReactElement {
  const { permissions } = useStoreValue(controlsStore);
  return (
    <div>
      {PERMISSION_ROWS.map(({ name, label }) => (
        <ChoiceRow
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={permissions[name]}
          onChange={(status) => updateControls({ permissions: { [name]: status } })}
        />
      ))}
    </div>
  );
}
