import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetRouteQuery, type ContributionRead } from '../../api/generated/endpoints';
import type { LatLng } from '../../platform/mapTypes';
import { convertOutlineToSegments } from './outlineGeometry';

/** Returns a saved route's line: its outline until the track has loaded. Undefined for a pin. */
export function useRouteSegments(contribution: ContributionRead | null): LatLng[][] | undefined {
  const outline = contribution?.routeOutline;
  const { currentData: route } = useGetRouteQuery(
    outline ? { contributionId: contribution.id } : skipToken,
  );
  return useMemo(
    () => (outline ? (route?.segments ?? convertOutlineToSegments(outline)) : undefined),
    [outline, route],
  );
}
