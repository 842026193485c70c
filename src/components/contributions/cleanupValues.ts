import * as z from 'zod';

import { getMessageForCode } from '../../api/errorMessages';
import type { LatLng } from '../../platform/mapTypes';
import {
  createLocationValue,
  isManualLocation,
  locationValueSchema,
} from '../location/locationValue';
import { amountValuesSchema, createAmountValues, parsePounds } from './amountValues';

export const MAX_NOTE_LENGTH = 280;
export const MAX_PHOTO_COUNT = 4;

/** The state of the cleanup form, valid or not. */
export const cleanupValuesSchema = z.object({
  location: locationValueSchema,
  amounts: amountValuesSchema,
  photos: z.array(z.string()),
  note: z.string(),
  /** Undefined until the user chooses, so that the default group applies. */
  groupId: z.string().nullish(),
});

export type CleanupValues = z.infer<typeof cleanupValuesSchema>;

/** The result of a valid form. */
export interface CleanupInput {
  position: LatLng;
  bags: number;
  pounds: number;
  /** Local file names, and URLs of photos that are uploaded already. */
  photos: string[];
  note: string;
  groupId: string | null;
}

/** How a cleanup came about, where it is not a plain pin. The form cannot change it. */
export interface CleanupOrigin {
  /** Set for a route. */
  distanceM?: number | null;
  isReportCleanup?: boolean;
  /** Set for any cleanup that is submitted for a report, even one that earns no bonus. */
  needsAfterPhoto?: boolean;
}

type CleanupValidation = { input: CleanupInput; error: null } | { input: null; error: string };

export function createCleanupValues(input: Partial<CleanupInput> = {}): CleanupValues {
  return {
    location: createLocationValue(input.position),
    amounts: createAmountValues(input),
    photos: input.photos ?? [],
    note: input.note ?? '',
    groupId: input.groupId,
  };
}

export function isPlainPin({ distanceM, isReportCleanup }: CleanupOrigin): boolean {
  return !distanceM && !isReportCleanup;
}

export function hasUserInput({ location, amounts, photos, note }: CleanupValues): boolean {
  const hasText = amounts.poundsText.trim() !== '' || note.trim() !== '';
  return hasText || amounts.bags > 0 || photos.length > 0 || isManualLocation(location);
}

export function validateCleanup(
  { location: { position }, amounts, photos, note, groupId = null }: CleanupValues,
  origin: CleanupOrigin,
): CleanupValidation {
  const { bags } = amounts;
  const { pounds, error: poundsError } = parsePounds(amounts.poundsText);

  if (poundsError) return { input: null, error: 'Check the weight.' };
  if (photos.length === 0 && origin.needsAfterPhoto) {
    return { input: null, error: 'Add an after photo.' };
  }
  if (bags === 0 && pounds === 0 && !origin.distanceM) {
    return { input: null, error: getMessageForCode('amount_required') };
  }
  if (photos.length === 0 && !isPlainPin(origin)) return { input: null, error: 'Add a photo.' };
  if (!position) return { input: null, error: 'Set where you cleaned.' };
  return { input: { position, bags, pounds, photos, note: note.trim(), groupId }, error: null };
}
