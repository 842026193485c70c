import { useState } from 'react';

import type { AreaKind } from '../../api/generated/endpoints';
import type { TabParamList } from '../../navigation/routeTypes';

export type StatsScope = AreaKind | 'campaign';

interface StatsScopeState {
  scope: StatsScope;
  setScope: (scope: StatsScope) => void;
  pickedAreaIds: Partial<Record<AreaKind, string>>;
  /** An undefined `areaId` returns to the area of the current position. */
  pickArea: (kind: AreaKind, areaId: string | undefined) => void;
}

/** Holds the selected segment and the area picked for each. New route `params` pick their area. */
export function useStatsScope(params: TabParamList['Stats']): StatsScopeState {
  const [scope, setScope] = useState<StatsScope>('neighborhood');
  const [pickedAreaIds, setPickedAreaIds] = useState<StatsScopeState['pickedAreaIds']>({});
  const [appliedParams, setAppliedParams] = useState<TabParamList['Stats']>();

  function pickArea(kind: AreaKind, areaId: string | undefined): void {
    setScope(kind);
    setPickedAreaIds({ ...pickedAreaIds, [kind]: areaId });
  }

  if (params?.areaId && params !== appliedParams) {
    setAppliedParams(params);
    pickArea(params.areaKind ?? 'neighborhood', params.areaId);
  }

  return { scope, setScope, pickedAreaIds, pickArea };
}
