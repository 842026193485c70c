import * as z from 'zod';

export const DEFAULT_DISPLAY_NAME = 'Volunteer';
export const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Choose a name for your neighbors to see.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);
