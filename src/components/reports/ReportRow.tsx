import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportSummary } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes } from '../../styles/tokens';
import { formatRelativeTime } from '../../utils/formatTime';
import { joinByline } from '../../utils/joinByline';
import { ListRow } from '../common/ListRow';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { ReportStatusBadge } from './ReportStatusBadge';
import { PILE_LABELS } from './reportText';

interface ReportRowProps {
  report: ReportSummary;
  /** Replaces the report's age. */
  timeLabel?: string;
}

export const ReportRow = memo(function ReportRow({
  report,
  timeLabel,
}: ReportRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { id, size, photoUrl, createdAt, locationLabel, areaNames } = report;

  return (
    <ListRow
      icon={TriangleAlert}
      tone="report"
      leading={
        photoUrl ? (
          <PhotoThumbnail photo={photoUrl} aria-label="Photo" style={styles.photo} />
        ) : null
      }
      title={PILE_LABELS[size]}
      subtitle={joinByline([
        timeLabel ?? formatRelativeTime(createdAt),
        locationLabel ?? areaNames.neighborhood ?? 'Area pending',
      ])}
      badge={<ReportStatusBadge report={report} compact />}
      onPress={() => navigation.push('ReportDetail', { reportId: id })}
    />
  );
});

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget },
});
