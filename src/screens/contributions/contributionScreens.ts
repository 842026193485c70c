import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { PendingItemsScreen } from '../offline/PendingItemsScreen';
import { CleanupDetailScreen } from './CleanupDetailScreen';
import { EditCleanupScreen } from './EditCleanupScreen';
import { LogCleanupScreen } from './LogCleanupScreen';

export const contributionScreens: ScreenDefinitions = {
  LogCleanup: { component: LogCleanupScreen, isModal: true, path: 'log' },
  CleanupDetail: { component: CleanupDetailScreen, path: 'cleanups/:contributionId' },
  EditCleanup: { component: EditCleanupScreen, isModal: true },
  PendingItems: { component: PendingItemsScreen },
};
