import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useDeleteReportMutation, type ReportRead } from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { useSafetyMenu } from '../moderation/useSafetyMenu';
import { formatReportTitle } from './reportText';

function canRemoveReport({ isMine, status, isClaimedByMe }: ReportRead): boolean {
  return isMine && (status === 'open' || status === 'expired' || isClaimedByMe);
}

export function ReportMenu({ report }: { report: ReportRead }): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [deleteReport, deletion] = useDeleteReportMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | null>(null);
  const { listSafetyActions, safetySheets } = useSafetyMenu({ onBlocked: navigation.goBack });
  const focus = { lat: report.lat, lng: report.lng };

  const actions: SheetAction[] = [
    {
      label: 'Show on the map',
      icon: MapIcon,
      onPress: () => navigation.popTo('Tabs', { screen: 'Map', params: { focus } }),
    },
    ...listSafetyActions({ kind: 'report', reference: report.id, author: report.reporter }),
  ];
  if (canRemoveReport(report)) {
    actions.push({
      label: 'Remove my report',
      icon: Trash,
      destructive: true,
      onPress: () => setOpenSheet('remove'),
    });
  }

  function closeSheet(): void {
    setOpenSheet(null);
    deletion.reset();
  }

  async function removeReport(): Promise<void> {
    const { error } = await deleteReport({ reportId: report.id });
    if (error) return;
    closeSheet();
    showToast({ title: 'Report removed' });
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        aria-label="Report options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={formatReportTitle(report)}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'remove'}
        title="Remove this report?"
        message="It comes off the map, and its photo is deleted."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        destructive
        loading={deletion.isLoading}
        error={deletion.error ? getErrorMessage(deletion.error) : null}
        onConfirm={removeReport}
        onClose={closeSheet}
      />
      {safetySheets}
    </>
  );
}
