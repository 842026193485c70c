import { useLiveSocket } from '../live/useLiveSocket';

/** Runs the hooks that are active on every screen. They can navigate and show toasts. */
export function SessionEffects(): null {
  useLiveSocket();
  return null;
}
