import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/users';
import { renderComponent } from '../../../test/renderScreen';
import { selectUser } from '../../store/sessionSlice';
import { LocationSharingCard } from './LocationSharingCard';

test('saves the chosen level', async () => {
  const { api, store } = await renderComponent(<LocationSharingCard />);
  api.on('PATCH /me', buildUser({ locationShare: 'off' }));

  fireEvent.press(screen.getByText('Off'));

  await waitFor(() => expect(selectUser(store.getState())?.locationShare).toBe('off'));
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ locationShare: 'off' });
});

test('shows the previous level when saving fails', async () => {
  const { api } = await renderComponent(<LocationSharingCard />);
  api.onNetworkError('PATCH /me');

  fireEvent.press(screen.getByText('Off'));

  expect(await screen.findByText("Your choice wasn't saved")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /While logging/ })).toBeChecked();
});
