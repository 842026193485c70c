import * as z from 'zod';

import type { Track } from './track';

/** The key of the stored value that holds the recording's amounts, photos and note. */
export const ROUTE_DRAFT_KEY = 'routeDraft';

export const recordingHeaderSchema = z.object({
  /** Becomes the id of the contribution. */
  id: z.string(),
  campaignId: z.string(),
  /** `interrupted`: the app stopped while it was recording. */
  status: z.enum(['recording', 'paused', 'interrupted', 'finished']),
  /** The time spent recording until `updatedAt`. */
  elapsedMs: z.number(),
  updatedAt: z.number(),
});

export type RecordingHeader = z.infer<typeof recordingHeaderSchema>;

export type RecordingStatus = RecordingHeader['status'];

export interface Recording {
  header: RecordingHeader;
  track: Track;
}

export function getElapsedMs(
  { status, elapsedMs, updatedAt }: RecordingHeader,
  now: number,
): number {
  return elapsedMs + (status === 'recording' ? Math.max(0, now - updatedAt) : 0);
}
