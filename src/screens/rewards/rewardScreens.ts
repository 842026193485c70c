import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PointsHistoryScreen } from './PointsHistoryScreen';
import { RedemptionScreen } from './RedemptionScreen';
import { RewardsScreen } from './RewardsScreen';
import { StaffRedeemScreen } from './StaffRedeemScreen';

export const rewardScreens: ScreenDefinitions = {
  Rewards: { component: RewardsScreen, path: 'rewards' },
  PointsHistory: { component: PointsHistoryScreen },
  Redemption: { component: RedemptionScreen },
  StaffRedeem: { component: StaffRedeemScreen },
};
