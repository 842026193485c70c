import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '../../../test/factories/events';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent } from '../../../test/renderScreen';
import { signOut } from '../../store/sessionThunks';
import { useEventSync } from './useEventSync';

function EventSync(): null {
  useEventSync();
  return null;
}

async function renderWithReminders() {
  const api = createFakeApi();
  api.on('GET /me/events', buildPage([buildEvent({ rsvpStatus: 'going' })]));
  const environment = await renderComponent(<EventSync />, { api });
  const { scheduled } = environment.platform.notifications;
  await waitFor(() => expect(scheduled).toHaveLength(2));
  return { ...environment, scheduled };
}

it('removes the reminders when a live message follows a cancellation', async () => {
  const { api, emitLiveMessage, scheduled } = await renderWithReminders();
  api.on('GET /me/events', buildPage([buildEvent({ rsvpStatus: 'going', status: 'cancelled' })]));

  emitLiveMessage({ kind: 'event' });

  await waitFor(() => expect(scheduled).toHaveLength(0));
});

it('removes the reminders on sign-out', async () => {
  const { store, scheduled } = await renderWithReminders();

  await act(() => store.dispatch(signOut()));

  await waitFor(() => expect(scheduled).toHaveLength(0));
});

it('keeps the reminders when the app closes', async () => {
  const { scheduled } = await renderWithReminders();

  await screen.unmountAsync();

  expect(scheduled).toHaveLength(2);
});
