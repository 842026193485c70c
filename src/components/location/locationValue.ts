import { z } from 'zod';

import type { LatLng } from '../../platform/mapTypes';

export const locationValueSchema = z.object({
  mode: z.enum(['gps', 'pin', 'address']),
  /** Null until there is a usable GPS fix or the user has chosen a position. */
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** The chosen search result, in address mode. */
  label: z.string().optional(),
});

export type LocationValue = z.infer<typeof locationValueSchema>;

export type ManualLocationMode = Exclude<LocationValue['mode'], 'gps'>;

/** Returns a pin at `position`, or GPS mode without one. */
export function createLocationValue(position?: LatLng | null): LocationValue {
  return position
    ? { mode: 'pin', position: { lat: position.lat, lng: position.lng } }
    : { mode: 'gps', position: null };
}

/** Whether the user chose the position. The field makes every other change by itself. */
export function isManualLocation({ mode, position }: LocationValue): boolean {
  return mode !== 'gps' && position !== null;
}

/** For a restored draft. The user may have left since, so a GPS position becomes a pin. */
export function restoreLocationValue(value: LocationValue, position?: LatLng): LocationValue {
  const pinPosition = position ?? (value.mode === 'gps' ? value.position : null);
  return pinPosition ? createLocationValue(pinPosition) : value;
}
