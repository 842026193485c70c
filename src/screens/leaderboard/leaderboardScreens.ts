import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { LeaderboardScreen } from './LeaderboardScreen';

export const leaderboardScreens: ScreenDefinitions = {
  Leaderboard: { component: LeaderboardScreen, path: 'leaderboard' },
};
