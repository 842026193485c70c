import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, EVENT_ID } from '../../../test/factories/events';
import { buildGroup } from '../../../test/factories/groups';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi, type FakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import type { MembershipRole } from '../../api/generated/endpoints';
import type { RootStackParamList } from '../../navigation/routeTypes';

const CREATE_ROUTE = 'POST /events';
const UPDATE_ROUTE = 'PUT /events/:id';

function renderForm(params: RootStackParamList['EventForm'], myRole: MembershipRole = 'organizer') {
  const api = createFakeApi();
  api.on('GET /me/groups', buildPage([buildGroup({ myRole })]));
  api.on('GET /events/:id', buildEvent({ isOrganizer: true, laterDateCount: 2 }));
  api.on(CREATE_ROUTE, buildEvent());
  api.on(UPDATE_ROUTE, buildEvent());
  return renderScreen('EventForm', params, { api });
}

async function renderValidForm() {
  const environment = await renderForm({ position: { lat: 40.68, lng: -73.98 } });
  await enterTitle('Park sweep');
  return environment;
}

async function enterTitle(title: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Event name'), title);
}

async function pickValue(fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  await fireEventAsync.changeText(screen.getByLabelText(/ picker$/), value);
}

async function submitNewEvent(api: FakeApi) {
  await pressButton('Create event');
  await screen.findByText('Event created');
  return api.getRequests(CREATE_ROUTE).at(-1)?.body;
}

it('leads a user who organizes no group to start one', async () => {
  const { getCurrentRoute } = await renderForm(undefined, 'member');

  await pressButton('Start a group');

  expect(getCurrentRoute().name).toBe('GroupForm');
});

it('names the missing fields', async () => {
  await renderForm(undefined);

  await pressButton('Create event');

  expect(await screen.findByText('Check the name and location.')).toBeOnTheScreen();
});

it('opens the created event', async () => {
  const { api, getCurrentRoute } = await renderValidForm();

  await submitNewEvent(api);

  expect(getCurrentRoute()).toEqual({ name: 'EventDetail', params: { eventId: EVENT_ID } });
});

const DATE_PICK = [/^Date/, '2099-03-14'] as const;
const TIME_PICK = [/^Starts/, '14:30'] as const;

it.each([
  ['date', [DATE_PICK, TIME_PICK]],
  ['time', [TIME_PICK, DATE_PICK]],
])(
  'keeps the date, the time and the duration when the %s is picked first',
  async (_first, picks) => {
    const { api } = await renderValidForm();

    for (const [fieldName, value] of picks) await pickValue(fieldName, value);

    expect(await submitNewEvent(api)).toMatchObject({
      startDate: '2099-03-14',
      startTime: '14:30',
      endTime: '16:30',
    });
  },
);

it('creates a monthly series', async () => {
  const { api } = await renderValidForm();

  await pickValue(...DATE_PICK);
  await pressButton(/^Repeat/);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Monthly on the second Saturday' }));
  await pressButton('More dates');

  expect(await submitNewEvent(api)).toMatchObject({ repeat: { rule: 'monthly', count: 7 } });
});

it('shows a refused location and keeps the input', async () => {
  const { api } = await renderValidForm();
  api.onError(CREATE_ROUTE, 422, 'outside_region');

  await pressButton('Create event');

  expect(await screen.findByText("Outside this campaign's area")).toBeOnTheScreen();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Park sweep');
});

it('retries with the same id, and applies edits made after the unanswered attempt', async () => {
  const { api } = await renderValidForm();
  api.onNetworkError(CREATE_ROUTE);
  await pressButton('Create event');
  await screen.findByText(/^Can't reach Stoopsweep/);
  api.on(CREATE_ROUTE, buildEvent());
  await enterTitle('Canal sweep');

  await submitNewEvent(api);

  const [update] = api.getRequests(UPDATE_ROUTE);
  const expectedRequest = { body: { id: update?.params.id } };
  expect(api.getRequests(CREATE_ROUTE)).toMatchObject([expectedRequest, expectedRequest]);
  expect(update?.body).toMatchObject({ title: 'Canal sweep' });
});

it('asks before discarding input', async () => {
  await renderValidForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks which dates of a series an edit applies to', async () => {
  const { api } = await renderForm({ eventId: EVENT_ID });
  await enterTitle('Canal sweep');

  await pressButton('Save changes');
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: /^This and all later dates/ }),
  );
  await pressButton('Save');

  const expectedBody = {
    title: 'Canal sweep',
    startDate: '2099-01-10',
    startTime: '10:00',
    scope: 'following',
  };
  await waitFor(() =>
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: expectedBody }]),
  );
});
