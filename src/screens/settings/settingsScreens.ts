import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { DataCreditsScreen } from './DataCreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens: ScreenDefinitions = {
  Settings: { component: SettingsScreen, path: 'settings' },
  Privacy: { component: PrivacyScreen },
  DataCredits: { component: DataCreditsScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
