interface TitleLocation {
  locationLabel: string | null;
  neighborhoodName?: string | null;
}

/** Returns "3 bags on 5th Ave" or "3 bags in Gowanus". Omits an intersection's second street. */
export function formatLocatedTitle(
  subject: string,
  { locationLabel, neighborhoodName }: TitleLocation,
): string {
  const [streetName, crossStreetName] = locationLabel?.split(' & ') ?? [];
  // The no-break space keeps a suffix such as "Ave" from wrapping onto a line of its own.
  if (crossStreetName) return `${subject} on ${streetName?.replace(/ (?=\S+$)/, '\u00a0')}`;
  if (locationLabel) return `${subject} at ${locationLabel}`;
  return neighborhoodName ? `${subject} in ${neighborhoodName}` : subject;
}
