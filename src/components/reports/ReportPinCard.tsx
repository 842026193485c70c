import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { ReportActions } from './ReportActions';
import { ReportHeading } from './ReportHeading';
import { ReportPhotos } from './ReportPhotos';
import { ReportProgress } from './ReportProgress';
import { ReportStatusRow } from './ReportStatusRow';
import { UnloadedReport } from './UnloadedReport';
import { useReport } from './useReport';

const PHOTO_HEIGHT = 168;
/** On a shorter screen, a sheet with the wide photo would cover the pin. */
const MIN_WIDE_PHOTO_WINDOW_HEIGHT = 780;

interface ReportPinCardProps {
  reportId: string;
  /** Closes the sheet. */
  onNavigate: () => void;
}

/** The content of the map's sheet for a report's pin. */
export function ReportPinCard({ reportId, onNavigate }: ReportPinCardProps): ReactElement {
  const navigation = useAppNavigation();
  const hasWidePhoto = useWindowDimensions().height >= MIN_WIDE_PHOTO_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const { report, ...query } = useReport(reportId);
  if (!report) {
    const photoHeight = hasWidePhoto ? PHOTO_HEIGHT : undefined;
    return <UnloadedReport {...query} photoHeight={photoHeight} onBack={onNavigate} />;
  }

  function openReport(): void {
    onNavigate();
    navigation.navigate('ReportDetail', { reportId });
  }

  return (
    <Stack>
      {hasWidePhoto && <ReportPhotos report={report} height={PHOTO_HEIGHT} />}
      <AppPressable onPress={openReport}>
        <Row>
          {!hasWidePhoto && !isLargeText && report.photoUrl && (
            <PhotoThumbnail photo={report.photoUrl} aria-label="Photo" style={styles.thumbnail} />
          )}
          <ReportHeading report={report} />
          <Icon icon={ChevronRight} color="muted" />
        </Row>
      </AppPressable>
      <Stack gap="xs">
        {!isLargeText && <ReportProgress status={report.status} />}
        <ReportStatusRow report={report} />
      </Stack>
      <ReportActions report={report} onNavigate={onNavigate} />
    </Stack>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72 } });
