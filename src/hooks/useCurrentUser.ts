import type { UserRead } from '../api/generated/endpoints';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

export function useCurrentUser(): UserRead {
  const user = useAppSelector(selectUser);
  if (!user) throw new Error('useCurrentUser requires a signed-in session');
  return user;
}
