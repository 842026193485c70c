import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../test/fakes/createFakePlatform';
import { renderComponent } from '../../test/renderScreen';
import { Button } from '../components/common/Button';
import type { PermissionStatus } from '../platform/types';
import { usePermissionPrompt } from './usePermissionPrompt';

function LocateButton({ onResult }: { onResult: (isGranted: boolean) => void }) {
  const { ensurePermission, permissionSheet } = usePermissionPrompt('location');
  return (
    <>
      <Button label="Locate" onPress={() => void ensurePermission().then(onResult)} />
      {permissionSheet}
    </>
  );
}

async function pressLocate(status: PermissionStatus) {
  const platform = createFakePlatform();
  const onResult = jest.fn();
  platform.permissions.setStatus('location', status);
  await renderComponent(<LocateButton onResult={onResult} />, { platform });
  await fireEventAsync.press(screen.getByText('Locate'));
  return { permissions: platform.permissions, onResult };
}

test('needs no confirmation for a granted permission', async () => {
  const { onResult } = await pressLocate('granted');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
});

test('shows the system prompt after the explanation is confirmed', async () => {
  const { permissions, onResult } = await pressLocate('requestable');

  await fireEventAsync.press(await screen.findByText('Continue'));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
  expect(permissions.requestPermission).toHaveBeenCalledWith('location');
});

test('shows no system prompt when the explanation is declined', async () => {
  const { permissions, onResult } = await pressLocate('requestable');

  await fireEventAsync.press(await screen.findByText('Not now'));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
  expect(permissions.requestPermission).not.toHaveBeenCalled();
});

test('opens Settings for a blocked permission', async () => {
  const { permissions } = await pressLocate('blocked');

  await fireEventAsync.press(await screen.findByText('Open Settings'));

  await waitFor(() => expect(permissions.openSettings).toHaveBeenCalledTimes(1));
});
