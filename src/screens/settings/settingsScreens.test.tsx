import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildContributionItem } from '../../../test/factories/contributions';
import { USER_ID } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { readQueueItems, writeQueueItem } from '../../offline/queueStorage';
import { selectSessionStatus } from '../../store/sessionSlice';

describe('Settings', () => {
  test('the chosen appearance states its effect', async () => {
    await renderScreen('Settings');

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByText('The app and the map are always dark.')).toBeOnTheScreen();
  });

  test('the contact address is shown when the phone has no mail app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
    await renderScreen('Settings');

    await pressButton(/hello@stoopsweep.test/);

    expect(openUrl).toHaveBeenCalledWith('mailto:hello@stoopsweep.test');
    expect(await screen.findByText(/^Write to hello@stoopsweep.test/)).toBeOnTheScreen();
  });

  test('signing out warns of unsent items and keeps them', async () => {
    await writeQueueItem(USER_ID, buildContributionItem({ refusalCode: 'outside_region' }));
    const { store } = await renderScreen('Settings');

    await pressButton(/^Sign out/);
    expect(await screen.findByText('1 cleanup not sent yet')).toBeOnTheScreen();
    await pressButton('Sign out anyway');

    await waitFor(() => expect(selectSessionStatus(store.getState())).toBe('signedOut'));
    expect(await readQueueItems(USER_ID)).toHaveLength(1);
  });
});

describe('Delete my data', () => {
  test('sends nothing before the confirmation', async () => {
    const { api } = await renderScreen('DeleteAccount');

    await pressButton('Delete my data');
    await pressButton('Keep my account');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('shows a failure and succeeds on the next try', async () => {
    const api = createFakeApi();
    api.onNetworkError('DELETE /me');
    await renderScreen('DeleteAccount', undefined, { api });
    await pressButton('Delete my data');
    await pressButton('Delete for good');
    await screen.findByText(/Can't reach Stoopsweep/);
    api.on('DELETE /me');

    await pressButton('Delete for good');

    expect(await screen.findByText('Your data was deleted')).toBeOnTheScreen();
  });

  test('a 401 is not reported as a deletion', async () => {
    const api = createFakeApi();
    api.onError('DELETE /me', 401, 'unauthorized');
    await renderScreen('DeleteAccount', undefined, { api });

    await pressButton('Delete my data');
    await pressButton('Delete for good');

    expect(await screen.findByText("Couldn't confirm the deletion")).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const { platform } = await renderScreen('DeleteAccount');

    act(() => platform.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
  });
});
