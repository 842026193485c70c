import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that React Native's `AppState` mock has recorded. */
export async function emitAppState(status: AppStateStatus): Promise<void> {
  const calls = [...jest.mocked(AppState.addEventListener).mock.calls];
  await act(async () => {
    for (const [type, listener] of calls) {
      if (type === 'change') listener(status);
    }
  });
}

/** Emits Android's `focus` event. */
export function emitWindowFocus(): void {
  for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (type === 'focus') listener('active');
  }
}
