import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildGroup, GROUP_ID, HOME_AREA_ID } from '../../../test/factories/groups';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import type { GroupRead } from '../../api/generated/endpoints';

const PARK_SLOPE = {
  ...buildGroup().homeArea,
  lat: 40.67,
  lng: -73.98,
  bounds: { west: -73.99, south: 40.66, east: -73.97, north: 40.68 },
};

async function renderForm(group?: GroupRead) {
  const api = createFakeApi();
  api.on('GET /areas', buildPage([PARK_SLOPE]));
  api.on('GET /groups/:id', group);
  api.on('POST /groups', buildGroup());
  api.on('PUT /groups/:id', buildGroup());
  const result = await renderScreen('GroupForm', { groupId: group?.id }, { api });
  await screen.findByLabelText('Group name');
  return result;
}

async function fillRequiredFields() {
  fireEvent.changeText(screen.getByLabelText('Group name'), ' 3rd Street Block Club ');
  fireEvent.press(screen.getByRole('button', { name: 'Home area: Choose' }));
  fireEvent.press(await screen.findByText('Park Slope'));
}

function pressCreate() {
  fireEvent.press(screen.getByRole('button', { name: 'Create group' }));
}

test('an empty form names each missing field and sends nothing', async () => {
  const { api } = await renderForm();

  pressCreate();

  expect(await screen.findByText('Give your group a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where your group is based.')).toBeOnTheScreen();
  expect(api.getRequests('POST /groups')).toEqual([]);
});

test('creating a group sends one request and opens its page', async () => {
  const { api, getCurrentRoute } = await renderForm();
  await fillRequiredFields();

  pressCreate();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'GroupDetail', params: { groupId: GROUP_ID } }),
  );
  expect(api.getRequests('(POST|PUT) /groups.*').map(({ body }) => body)).toMatchObject([
    {
      name: '3rd Street Block Club',
      type: 'block',
      homeAreaId: HOME_AREA_ID,
      requiresApproval: false,
    },
  ]);
});

test('choosing School selects approval', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('radio', { name: 'School' }));

  expect(await screen.findByRole('radio', { name: /By approval/ })).toBeChecked();
});

test('changing the type keeps an explicit choice of approval', async () => {
  await renderForm();
  fireEvent.press(screen.getByRole('radio', { name: /By approval/ }));

  fireEvent.press(screen.getByRole('radio', { name: 'Organization' }));

  expect(await screen.findByRole('radio', { name: /By approval/ })).toBeChecked();
});

test('a retry after a network error sends the same id', async () => {
  const { api } = await renderForm();
  await fillRequiredFields();
  api.onNetworkError('POST /groups');
  pressCreate();
  await screen.findByText(/Can't reach Stoopsweep/);
  api.on('POST /groups', buildGroup());

  pressCreate();

  await screen.findByText('Your group is ready');
  const [firstRequest, secondRequest] = api.getRequests('POST /groups');
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

test('a replay that returns earlier values is followed by an update', async () => {
  const { api } = await renderForm();
  await fillRequiredFields();
  fireEvent.press(screen.getByRole('radio', { name: /By approval/ }));

  pressCreate();

  await screen.findByText('Your group is ready');
  expect(api.getRequests('PUT /groups/:id')[0]?.body).toMatchObject({ requiresApproval: true });
});

test('a taken name is reported and the input is kept', async () => {
  const { api } = await renderForm(buildGroup());
  api.onError('PUT /groups/:id', 422, 'group_name_taken');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Eco Club');

  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  expect(await screen.findByText(/already has that name/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Eco Club');
});

test('opening an approval-only group warns that its past content becomes visible', async () => {
  await renderForm(buildGroup({ requiresApproval: true }));

  fireEvent.press(screen.getByRole('radio', { name: /Anyone/ }));

  expect(await screen.findByText(/past ones too/)).toBeOnTheScreen();
});
