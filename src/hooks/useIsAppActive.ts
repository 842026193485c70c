import { selectIsAppActive } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useAppSelector(selectIsAppActive);
}
