import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEvent,
  buildEventList,
  buildLiveEvent,
  EVENT_ID,
} from '../../../test/factories/events';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderScreen } from '../../../test/renderScreen';
import type { EventRead } from '../../api/generated/endpoints';

const farThenNear = [
  buildEvent({ title: 'Far sweep', lat: 40.7 }),
  buildEvent({ title: 'Near sweep' }),
];

function renderEvents(events: EventRead[], platform = createFakePlatform()) {
  const api = createFakeApi();
  api.on('GET /events', buildEventList(events));
  return renderScreen('Events', undefined, { api, platform });
}

async function findTitles() {
  return (await screen.findAllByText(/ sweep$/)).map((element) => element.props.children);
}

it('sorts by distance without uploading the position', async () => {
  const { api, campaign } = await renderEvents(farThenNear);

  expect(await findTitles()).toEqual(['Near sweep', 'Far sweep']);
  expect(api.getRequests('GET /events')[0]?.query).toEqual({ campaignId: campaign.id });
});

it('sorts by date when the location permission is denied', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');

  await renderEvents(farThenNear, platform);

  expect(await findTitles()).toEqual(['Far sweep', 'Near sweep']);
});

it('opens an event from its row', async () => {
  const { getCurrentRoute } = await renderEvents(farThenNear);

  fireEvent.press(await screen.findByText('Far sweep'));

  expect(getCurrentRoute()).toEqual({ name: 'EventDetail', params: { eventId: EVENT_ID } });
});

it('offers check-in on the live event', async () => {
  await renderEvents([buildLiveEvent()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));

  expect(await screen.findByLabelText('Join code')).toBeOnTheScreen();
});

it('narrows the list by search', async () => {
  await renderEvents(farThenNear);

  fireEvent.press(await screen.findByRole('button', { name: /^Search/ }));
  fireEvent.changeText(screen.getByLabelText('Search events'), 'far');

  expect(await findTitles()).toEqual(['Far sweep']);
});

it('explains an empty filter', async () => {
  await renderEvents(farThenNear);

  fireEvent.press(screen.getByRole('radio', { name: 'Going' }));

  expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
});

it('loads the list after a retry', async () => {
  const { api } = await renderScreen('Events');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.on('GET /events', buildEventList([]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('No events in the next 30 days')).toBeOnTheScreen();
});
