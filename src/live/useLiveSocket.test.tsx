import { act } from '@testing-library/react-native';

import { CAMPAIGN_ID } from '../../test/factories/campaigns';
import { FakeWebSocket } from '../../test/fakes/FakeWebSocket';
import { renderComponent } from '../../test/renderScreen';
import { useLiveMessages } from '../hooks/useLiveMessages';
import { appActivityChanged } from '../store/deviceSlice';
import { useLiveSocket } from './useLiveSocket';

function Subscriber({ onMessage = () => {} }) {
  useLiveSocket();
  useLiveMessages(onMessage);
  return null;
}

const getClosedStates = () => FakeWebSocket.instances.map((socket) => socket.isClosed);

afterEach(() => jest.useRealTimers());

test('the token is in the first frame, not in the URL', async () => {
  await renderComponent(<Subscriber />);
  const socket = FakeWebSocket.getLatest();

  socket.emitOpen();

  expect(socket.url).toBe('wss://api.stoopsweep.test/live');
  expect(socket.sentMessages).toEqual([{ token: 'session-token', campaignId: CAMPAIGN_ID }]);
});

test('a subscriber receives known messages and not unknown ones', async () => {
  const onMessage = jest.fn();
  await renderComponent(<Subscriber onMessage={onMessage} />);

  FakeWebSocket.getLatest().emitMessage({ kind: 'added_in_a_later_release' });
  FakeWebSocket.getLatest().emitMessage({ kind: 'contribution', lat: 40.67, lng: -73.98 });

  expect(onMessage.mock.calls).toEqual([
    [{ kind: 'contribution', id: null, lat: 40.67, lng: -73.98 }],
  ]);
});

test('a dropped socket reconnects after a delay', async () => {
  await renderComponent(<Subscriber />);
  jest.useFakeTimers();

  FakeWebSocket.getLatest().emitClose();
  expect(getClosedStates()).toEqual([true]);

  jest.advanceTimersByTime(1000);
  expect(getClosedStates()).toEqual([true, false]);
});

test('the socket closes in the background and reopens on return', async () => {
  const { store } = await renderComponent(<Subscriber />);

  await act(async () => store.dispatch(appActivityChanged(false)));
  expect(getClosedStates()).toEqual([true]);

  await act(async () => store.dispatch(appActivityChanged(true)));
  expect(getClosedStates()).toEqual([true, false]);
});
