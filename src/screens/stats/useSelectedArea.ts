import { useEffect } from 'react';
import { z } from 'zod';

import type { AreaKind, RankedArea } from '../../api/generated/endpoints';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { useReverseGeocode } from '../../hooks/useReverseGeocode';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StoredValueDefinition } from '../../storage/storedValue';

/** Area ids by area kind. */
const LAST_AREA_IDS: StoredValueDefinition<Record<string, string>> = {
  key: 'lastStatsAreaIds',
  version: 1,
  schema: z.record(z.string(), z.string()),
};

interface SelectedArea {
  /** Undefined while `areas` or the position is loading, and when `areas` is empty. */
  area: RankedArea | undefined;
  /** The area at the device's position. */
  currentArea: RankedArea | undefined;
  /** True when `area` is the top-ranked one only because no other applies. */
  isFallback: boolean;
}

/** Selects the first that exists of: the picked, the current, the last viewed and the top area. */
export function useSelectedArea(
  kind: AreaKind,
  areas: RankedArea[] | undefined,
  pickedAreaId: string | undefined,
): SelectedArea {
  const { position, isLoading: isLocating } = usePassivePosition();
  const { lastResult, isFetching } = useReverseGeocode(position);
  const [lastAreaIds, setLastAreaIds] = useStoredValue(LAST_AREA_IDS);

  function findArea(areaId: string | null | undefined): RankedArea | undefined {
    return areas?.find(({ id }) => id === areaId);
  }

  const currentArea = findArea(lastResult?.areaIds[kind]);
  const area = findArea(pickedAreaId) ?? currentArea;
  const areaId = area?.id;
  useEffect(() => {
    if (areaId && areaId !== lastAreaIds?.[kind])
      setLastAreaIds({ ...lastAreaIds, [kind]: areaId });
  }, [areaId, kind, lastAreaIds, setLastAreaIds]);

  if (area || isLocating || (isFetching && !lastResult))
    return { area, currentArea, isFallback: false };
  const lastArea = findArea(lastAreaIds?.[kind]);
  return { area: lastArea ?? areas?.[0], currentArea, isFallback: !lastArea };
}
