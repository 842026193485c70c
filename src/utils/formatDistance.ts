import { formatNumber } from './formatNumber';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

function convertMetersToMiles(meters: number): number {
  return meters / METERS_PER_MILE;
}

/** Formats a route's length as a figure without its unit: "0.49". */
export function formatMiles(meters: number): string {
  return convertMetersToMiles(meters).toFixed(2);
}

/** Rounds to a multiple of 5 ft, which is finer than the accuracy of a phone's GPS. */
export function formatFeet(meters: number): string {
  return `${formatNumber(Math.round(meters / METERS_PER_FOOT / 5) * 5)}\u00a0ft`;
}

/** Formats feet below 0.1 mi, tenths of a mile below 10 mi, and whole miles above. */
export function formatDistance(meters: number): string {
  const miles = convertMetersToMiles(meters);
  if (miles < 0.1) return formatFeet(meters);
  return `${formatNumber(miles < 10 ? miles : Math.round(miles))}\u00a0mi`;
}
