import { formatDistance } from './formatDistance';
import { formatCount, formatNumber } from './formatNumber';

interface Amounts {
  bags?: number | null;
  pounds?: number | null;
  distanceM?: number | null;
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatPounds(pounds: number): string {
  return `${formatNumber(pounds)}\u00a0lb`;
}

/** Formats the non-zero amounts of a contribution: "0.8 mi walk · 3 bags · 12.4 lb". */
export function formatAmounts({ bags, pounds, distanceM }: Amounts): string {
  return joinDetails([
    distanceM ? `${formatDistance(distanceM)} walk` : null,
    bags ? formatCount(bags, 'bag') : null,
    pounds ? formatPounds(pounds) : null,
  ]);
}
