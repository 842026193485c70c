import * as z from 'zod';

import {
  createLocationValue,
  isManualLocation,
  locationValueSchema,
} from '../../components/location/locationValue';
import { reportSizeSchema, type ReportItem } from '../../offline/queueItem';

/** The state of the report form, valid or not. */
export const reportValuesSchema = z.object({
  location: locationValueSchema,
  photos: z.array(z.string()),
  size: reportSizeSchema.optional(),
});

type ReportValues = z.infer<typeof reportValuesSchema>;

/** The result of a valid form. */
export type ReportInput = Pick<ReportItem, 'position' | 'photos' | 'size'>;

type ReportValidation = { input: ReportInput; error: null } | { input: null; error: string };

export function createReportValues({
  position,
  photos = [],
  size,
}: Partial<ReportInput>): ReportValues {
  return { location: createLocationValue(position), photos, size };
}

export function hasReportInput({ location, photos, size }: ReportValues): boolean {
  return photos.length > 0 || size !== undefined || isManualLocation(location);
}

export function validateReport({
  location: { position },
  photos,
  size,
}: ReportValues): ReportValidation {
  if (photos.length === 0) return { input: null, error: 'Add a photo of the trash.' };
  if (!size) return { input: null, error: 'Choose a size.' };
  if (!position) return { input: null, error: 'Set where the trash is.' };
  return { input: { position, photos, size }, error: null };
}
