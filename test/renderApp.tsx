import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import { saveUser } from '../src/storage/storedUser';
import { createEnvironment, SESSION_TOKEN, type EnvironmentOptions } from './environment';

/** Renders the whole app as the entry point does. Pass `user: null` to start signed out. */
export async function renderApp(options?: EnvironmentOptions) {
  const environment = createEnvironment(options);
  const { platform, user } = environment;
  if (user) {
    await platform.tokenStorage.saveToken(SESSION_TOKEN);
    await saveUser(SESSION_TOKEN, user);
  }

  async function launchApp(): Promise<void> {
    await renderAsync(<App platform={platform} />);
    await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  }

  /** Discards everything in memory and keeps the device's storage. */
  async function restartApp(): Promise<void> {
    await screen.unmountAsync();
    await launchApp();
  }

  await launchApp();
  return { ...environment, restartApp };
}
