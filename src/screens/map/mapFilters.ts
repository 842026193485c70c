import * as z from 'zod';

import { zMapPeriod } from '../../api/generated/zod';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StoredValueDefinition } from '../../storage/storedValue';

const mapFiltersSchema = z.object({
  includeCleanups: z.boolean(),
  includeReports: z.boolean(),
  includeEvents: z.boolean(),
  period: zMapPeriod,
});

export type MapFilters = z.infer<typeof mapFiltersSchema>;
export type KindFilters = Omit<MapFilters, 'period'>;

const STORED_FILTERS: StoredValueDefinition<MapFilters> = {
  key: 'mapFilters',
  version: 1,
  schema: mapFiltersSchema,
};

export const DEFAULT_MAP_FILTERS: MapFilters = {
  includeCleanups: true,
  includeReports: true,
  includeEvents: true,
  period: '7d',
};

export function useMapFilters(): [MapFilters, (filters: MapFilters) => void] {
  const [filters, setFilters] = useStoredValue(STORED_FILTERS);
  return [filters ?? DEFAULT_MAP_FILTERS, setFilters];
}

export function getKindFilters(filters: MapFilters): KindFilters {
  const { includeCleanups, includeReports, includeEvents } = filters;
  return { includeCleanups, includeReports, includeEvents };
}
