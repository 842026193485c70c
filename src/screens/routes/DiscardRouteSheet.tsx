import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecordingControls } from '../../recording/useRecordingControls';

interface DiscardRouteSheetProps {
  visible: boolean;
  title: string;
  message: string;
  cancelLabel: string;
  onClose: () => void;
}

export function DiscardRouteSheet(sheetProps: DiscardRouteSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { clearRecording } = useRecordingControls();

  function discardRoute(): void {
    navigation.goBack();
    clearRecording();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel="Discard route"
      destructive
      onConfirm={discardRoute}
    />
  );
}
