import type { RankedArea, StatsRead } from '../../src/api/generated/endpoints';
import { buildId } from './ids';

export function buildRankedArea(overrides: Partial<RankedArea> = {}): RankedArea {
  return { id: buildId(701), name: 'Park Slope', rank: 1, bags: 1904, pounds: 9120, ...overrides };
}

export function buildStats(overrides: Partial<StatsRead> = {}): StatsRead {
  return {
    areaId: null,
    bags: 1904,
    pounds: 9120,
    contributions: 731,
    participants: 214,
    weekly: {
      '2026-W52': { weekStart: '2026-12-21', bags: 0, pounds: 0 },
      '2026-W53': { weekStart: '2026-12-28', bags: 100, pounds: 640 },
      '2027-W01': { weekStart: '2027-01-04', bags: 128, pounds: 512.5 },
    },
    ...overrides,
  };
}
