import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { buildEvent } from '../../../test/factories/events';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test('the display stays on while it shows the code', async () => {
  const event = buildEvent({ isOrganizer: true, joinCode: 'K7M4PX' });
  const api = createFakeApi();
  api.on('GET /events/:id', event);

  await renderScreen('EventJoinCode', { eventId: event.id }, { api });
  await screen.findByLabelText('Join code K 7 M 4 P X');

  expect(useKeepAwake).toHaveBeenCalled();
});
