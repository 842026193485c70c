import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AreaRankingScreen } from './AreaRankingScreen';

export const statsScreens: ScreenDefinitions = { AreaRanking: { component: AreaRankingScreen } };
