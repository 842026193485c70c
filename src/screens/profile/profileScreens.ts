import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { MilestonesScreen } from '../milestones/MilestonesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { HistoryScreen } from './HistoryScreen';

export const profileScreens: ScreenDefinitions = {
  EditProfile: { component: EditProfileScreen, isModal: true },
  History: { component: HistoryScreen },
  Milestones: { component: MilestonesScreen, path: 'milestones' },
};
