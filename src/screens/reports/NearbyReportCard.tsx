import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useListUnresolvedReportsQuery, type ReportSummary } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ReportRow } from '../../components/reports/ReportRow';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { LatLng, MapBounds } from '../../platform/mapTypes';
import { spacing } from '../../styles/tokens';
import { getDistanceMeters } from '../../utils/distance';
import { snapViewport } from '../map/snapViewport';
import { STREET_ZOOM } from '../map/useMapCamera';

const NEARBY_RADIUS_M = 30;
/** Exceeds `NEARBY_RADIUS_M`, so that a report just across the edge of a grid cell is included. */
const CELL_MARGIN_DEGREES = 0.001;

/** Returns the same bounds for every position in a 1 km grid cell, so that they do not reveal it. */
function getSearchBounds(position: LatLng): MapBounds {
  const { lat, lng } = position;
  const bounds = { west: lng, south: lat, east: lng, north: lat };
  const { west, south, east, north } = snapViewport({
    bounds,
    center: position,
    zoom: STREET_ZOOM,
  });
  const addMargin = (degrees: number, sign: number): number =>
    Number((degrees + sign * CELL_MARGIN_DEGREES).toFixed(4));
  return {
    west: addMargin(west, -1),
    south: addMargin(south, -1),
    east: addMargin(east, 1),
    north: addMargin(north, 1),
  };
}

function findNearbyReport(reports: ReportSummary[], position: LatLng): ReportSummary | undefined {
  return reports
    .filter((report) => getDistanceMeters(position, report) <= NEARBY_RADIUS_M)
    .sort(
      (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
    )[0];
}

/** Points out an unresolved report within 30 m. The device compares the positions. */
export function NearbyReportCard({ position }: { position: LatLng }): ReactElement | null {
  const { locationShare } = useCurrentUser();
  const { data } = useListUnresolvedReportsQuery({
    campaignId: useActiveCampaign().id,
    ...getSearchBounds(position),
  });
  const report = findNearbyReport(data?.items ?? [], position);
  if (!report) return null;

  // A request for this report's photo would tell the server where the device is.
  const photoUrl = locationShare === 'off' ? null : report.photoUrl;
  return (
    <Card style={styles.card}>
      <AppText role="alert" variant="label" color="report">
        Already reported here
      </AppText>
      <AppText variant="caption" color="muted">
        Same trash? No need to report it again.
      </AppText>
      <ReportRow report={{ ...report, photoUrl }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingBottom: spacing.sm } });
