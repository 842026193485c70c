import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportStatus } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { DirectionsButton } from '../../components/location/DirectionsButton';
import { MapPreview } from '../../components/map/MapPreview';
import type { PinKind } from '../../components/map/pinImages';
import { QueueItemBadge } from '../../components/offline/QueueItemBadge';
import { QueueItemNotice } from '../../components/offline/QueueItemNotice';
import { RefusedItemActions } from '../../components/offline/RefusedItemActions';
import { LabeledPhotos } from '../../components/reports/LabeledPhotos';
import { ReportActions } from '../../components/reports/ReportActions';
import { ReportHeading } from '../../components/reports/ReportHeading';
import { ReportMenu } from '../../components/reports/ReportMenu';
import { ReportPhotos } from '../../components/reports/ReportPhotos';
import { ReportProgress } from '../../components/reports/ReportProgress';
import { ReportStatusRow } from '../../components/reports/ReportStatusRow';
import { PILE_LABELS } from '../../components/reports/reportText';
import { UnloadedReport } from '../../components/reports/UnloadedReport';
import { useReport } from '../../components/reports/useReport';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ReportItem } from '../../offline/queueItem';
import { selectQueueItem } from '../../offline/queueSlice';
import type { LatLng } from '../../platform/mapTypes';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatRelativeTime } from '../../utils/formatTime';

const SCREEN_TITLE = 'Trash report';
const PHOTO_HEIGHT = 210;

const PIN_KINDS: Partial<Record<ReportStatus, PinKind>> = { open: 'report', cleaned: 'cleanup' };

interface ReportMapCardProps {
  position: LatLng;
  pinKind: PinKind;
  isOutsideRegion?: boolean;
  caption?: string;
}

function ReportMapCard({ caption, ...mapProps }: ReportMapCardProps): ReactElement {
  return (
    <Card padded={false}>
      <MapPreview {...mapProps} aria-label="Where the trash was reported" style={styles.map} />
      {caption && (
        <AppText variant="caption" color="muted" style={styles.mapCaption}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

function QueuedReport({ item }: { item: ReportItem }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen
      title={SCREEN_TITLE}
      onBack={navigation.goBack}
      footer={
        item.refusalCode ? (
          <RefusedItemActions
            item={item}
            onEdit={() => navigation.push('ReportTrash', { reportId: item.id })}
            onDiscard={navigation.goBack}
          />
        ) : (
          <>
            <AppText variant="caption" color="muted" align="center">
              This report can be claimed once it's sent.
            </AppText>
            <Row>
              <DirectionsButton destination={item.position} />
              <Button label="Claim" grow disabled />
            </Row>
          </>
        )
      }
    >
      <LabeledPhotos
        items={[{ photo: item.photos[0], name: 'photo', badge: <QueueItemBadge item={item} /> }]}
        height={PHOTO_HEIGHT}
      />
      <Stack gap="none">
        <AppText role="heading" variant="heading">
          {PILE_LABELS[item.size]}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(['You', formatRelativeTime(item.savedAt)])}
        </AppText>
      </Stack>
      <QueueItemNotice item={item} />
      <ReportMapCard
        position={item.position}
        pinKind="pending"
        isOutsideRegion={item.refusalCode === 'outside_region'}
      />
    </Screen>
  );
}

function SavedReport({ reportId }: { reportId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { report, ...query } = useReport(reportId);

  if (!report) {
    return (
      <Screen title={SCREEN_TITLE} onBack={navigation.goBack}>
        <UnloadedReport {...query} photoHeight={PHOTO_HEIGHT} onBack={navigation.goBack} />
      </Screen>
    );
  }

  const { neighborhood, borough } = report.areaNames;
  return (
    <Screen
      title={SCREEN_TITLE}
      onBack={navigation.goBack}
      actions={<ReportMenu report={report} />}
      footer={<ReportActions report={report} />}
      onRefresh={query.refetch}
    >
      <ReportPhotos report={report} height={PHOTO_HEIGHT} />
      <Row>
        <ReportHeading report={report} />
      </Row>
      <Stack gap="xs">
        <ReportProgress status={report.status} />
        <ReportStatusRow report={report} />
      </Stack>
      <ReportMapCard
        position={report}
        pinKind={PIN_KINDS[report.status] ?? 'claimedReport'}
        caption={joinDetails([report.locationLabel, neighborhood ?? 'Area pending', borough])}
      />
    </Screen>
  );
}

/** Shows a report from the queue until the server has acknowledged it, and then from the API. */
export function ReportDetailScreen({ route }: RootScreenProps<'ReportDetail'>): ReactElement {
  const { reportId } = route.params;
  const item = useAppSelector((state) => selectQueueItem(state, reportId));
  return item?.kind === 'report' ? (
    <QueuedReport item={item} />
  ) : (
    <SavedReport reportId={reportId} />
  );
}

const styles = StyleSheet.create({
  map: { height: 136 },
  mapCaption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
