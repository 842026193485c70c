import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { ReportCleanupScreen } from './ReportCleanupScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportTrashScreen } from './ReportTrashScreen';

export const reportScreens: ScreenDefinitions = {
  ReportTrash: { component: ReportTrashScreen, isModal: true, path: 'report' },
  ReportDetail: { component: ReportDetailScreen, path: 'reports/:reportId' },
  ReportCleanup: { component: ReportCleanupScreen, isModal: true },
};
