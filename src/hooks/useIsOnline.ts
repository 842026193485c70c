import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
