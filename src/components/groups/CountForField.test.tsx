import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '../../../test/factories/events';
import { buildGroup } from '../../../test/factories/groups';
import { buildId } from '../../../test/factories/ids';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent } from '../../../test/renderScreen';
import { generatedApi, type GroupSummary } from '../../api/generated/endpoints';
import { useDefaultGroup } from '../../hooks/useDefaultGroup';
import { Button } from '../common/Button';
import { CountForField } from './CountForField';

const BLOCK_CLUB = buildGroup({ id: buildId(1), name: 'Block Club', myRole: 'member' });
const ECO_CLUB = buildGroup({ id: buildId(2), name: 'Eco Club', myRole: 'member' });

function LogForm() {
  const { defaultGroupId, saveDefaultGroup } = useDefaultGroup();
  return (
    <>
      <CountForField value={defaultGroupId} onChange={saveDefaultGroup} />
      <Button label="Save" onPress={() => saveDefaultGroup(defaultGroupId)} />
    </>
  );
}

async function renderField(groups: GroupSummary[], api = createFakeApi()) {
  api.on('GET /me/groups', buildPage(groups));
  const { store } = await renderComponent(<LogForm />, { api });

  async function replaceGroups(nextGroups: GroupSummary[]) {
    api.on('GET /me/groups', buildPage(nextGroups));
    act(() => void store.dispatch(generatedApi.util.invalidateTags(['groups'])));
    await waitFor(() => expect(api.getRequests('GET /me/groups').length).toBeGreaterThan(1));
  }
  return { replaceGroups };
}

async function chooseGroup(name: string) {
  fireEvent.press(await screen.findByRole('button', { name: /^Count for/ }));
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('the default is the first group until one has been used', async () => {
  await renderField([buildGroup({ hasPendingRequest: true }), BLOCK_CLUB, ECO_CLUB]);

  expect(await screen.findByLabelText('Count for: Block Club')).toBeOnTheScreen();
});

test.each(['Eco Club', 'Just me'])('the default is the last choice, %s', async (name) => {
  await renderField([BLOCK_CLUB, ECO_CLUB]);

  await chooseGroup(name);

  expect(await screen.findByLabelText(`Count for: ${name}`)).toBeOnTheScreen();
});

test('a group that the user has left is no longer the default', async () => {
  const { replaceGroups } = await renderField([BLOCK_CLUB, ECO_CLUB]);
  await chooseGroup('Eco Club');

  await replaceGroups([BLOCK_CLUB]);

  expect(await screen.findByLabelText('Count for: Block Club')).toBeOnTheScreen();
});

test('a first group becomes the default after cleanups saved without one', async () => {
  const { replaceGroups } = await renderField([]);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await replaceGroups([ECO_CLUB]);

  expect(await screen.findByLabelText('Count for: Eco Club')).toBeOnTheScreen();
});

test('a check-in replaces the choice with its event', async () => {
  const api = createFakeApi();
  api.on('GET /me/checkin', {
    event: buildEvent({ startsAt: '2020-01-01T10:00:00-05:00', isCheckedIn: true }),
  });

  await renderField([ECO_CLUB], api);

  expect(await screen.findByText('Counts for Washington Park sweep')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Count for:/)).toBeNull();
});
