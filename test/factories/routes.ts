import type { LocationFix } from '../../src/platform/types';
import type { Recording, RecordingStatus } from '../../src/recording/recording';
import { addFix, EMPTY_TRACK } from '../../src/recording/track';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;
const STEP_LENGTH_M = 20;

export const RECORDING_ID = buildId(9601);

/** Returns the fixes of a walk due north at 1 m/s, between two distances from 5th Ave and 3rd St. */
export function buildWalkFixes(startM: number, endM: number): LocationFix[] {
  const startTime = Date.now();
  return Array.from({ length: (endM - startM) / STEP_LENGTH_M + 1 }, (_, index) => {
    const offsetM = startM + index * STEP_LENGTH_M;
    const lat = 40.6727 + offsetM / METERS_PER_DEGREE_OF_LATITUDE;
    return { lat, lng: -73.9833, accuracyM: 8, timestamp: startTime + offsetM * 1000 };
  });
}

export function buildRecording(status: RecordingStatus, distanceM: number): Recording {
  return {
    header: {
      id: RECORDING_ID,
      campaignId: CAMPAIGN_ID,
      status,
      elapsedMs: distanceM * 1000,
      updatedAt: 0,
    },
    track: buildWalkFixes(0, distanceM).reduce(
      (track, { timestamp, ...fix }) => addFix(track, { ...fix, t: timestamp }),
      EMPTY_TRACK,
    ),
  };
}
