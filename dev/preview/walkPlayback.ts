import type { LatLng } from '../../src/platform/mapTypes';
import { getDistanceMeters } from '../../src/utils/distance';
import { controlsStore, updateControls } from './controls';
import { DEFAULT_WALK } from './positions';

const WALKING_SPEED_M_PER_S = 1.4;
const MIN_STEP_LENGTH_M = 12;

function* interpolatePath(path: LatLng[]): Generator<{ position: LatLng; distanceM: number }> {
  for (const [index, end] of path.entries()) {
    const start = path[index - 1] ?? end;
    const lengthM = getDistanceMeters(start, end);
    const stepCount = Math.max(1, Math.floor(lengthM / MIN_STEP_LENGTH_M));
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      const position = {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
      yield { position, distanceM: lengthM / stepCount };
    }
  }
}

/** Moves the device along `path`. Fix timestamps imply a walking speed at any `playbackRate`. */
export async function playWalk(
  path: LatLng[] = DEFAULT_WALK,
  playbackRate = 10,
  signal?: AbortSignal,
): Promise<void> {
  for (const { position, distanceM } of interpolatePath(path)) {
    const walkingTimeMs = (distanceM / WALKING_SPEED_M_PER_S) * 1000;
    const delayMs = walkingTimeMs / playbackRate;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal?.aborted) return;
    const skippedMs = Math.round(walkingTimeMs - delayMs);
    updateControls({
      position,
      gpsClockOffsetMs: controlsStore.getValue().gpsClockOffsetMs + skippedMs,
    });
  }
}
