const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Formats `value` with grouping and at most one decimal: "1,234.5". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/**
 * Formats `value` in about five characters: "12.4", "3,480", "13.1k", "1.2M". Digits are truncated,
 * so a total is never overstated. Hermes on iOS does not implement Intl's compact notation.
 */
export function formatCompactNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude >= 1_000_000) return `${formatNumber(Math.trunc(value / 100_000) / 10)}M`;
  if (magnitude >= 100_000) return `${Math.trunc(value / 1000)}k`;
  if (magnitude >= 10_000) return `${formatNumber(Math.trunc(value / 100) / 10)}k`;
  return formatNumber(magnitude >= 1000 ? Math.trunc(value) : value);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return Math.abs(count) === 1 ? singular : plural;
}

/** Formats `count` with its noun: "1 bag", "1,200 bags". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

export function formatRank(rank: number): string {
  return `#${formatNumber(rank)}`;
}
