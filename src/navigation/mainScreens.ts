import { CommunityRulesScreen } from '../screens/auth/CommunityRulesScreen';
import { CampaignPickerScreen } from '../screens/campaigns/CampaignPickerScreen';
import { eventScreens } from '../screens/events/eventScreens';
import { leaderboardScreens } from '../screens/leaderboard/leaderboardScreens';
import { rewardScreens } from '../screens/rewards/rewardScreens';
import { profileScreens } from '../screens/profile/profileScreens';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { statsScreens } from '../screens/stats/statsScreens';
import { groupScreens } from '../screens/groups/groupScreens';
import { notificationScreens } from '../screens/notifications/notificationScreens';
import { contributionScreens } from '../screens/contributions/contributionScreens';
import { reportScreens } from '../screens/reports/reportScreens';
import { routeScreens } from '../screens/routes/routeScreens';
import { BlockedUsersScreen } from '../screens/moderation/BlockedUsersScreen';
import type { ScreenDefinitions } from './screenDefinition';
import { TabNavigator } from './TabNavigator';

export const mainScreens: ScreenDefinitions = {
  Tabs: { component: TabNavigator },
  CampaignPicker: { component: CampaignPickerScreen, isModal: true },
  BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
  CommunityRules: { component: CommunityRulesScreen },
  ...eventScreens,
  ...statsScreens,
  ...rewardScreens,
  ...leaderboardScreens,
  ...profileScreens,
  ...settingsScreens,
  ...groupScreens,
  ...notificationScreens,
  ...contributionScreens,
  ...reportScreens,
  ...routeScreens,
};
