import { useEffect, type ReactElement } from 'react';

import { useGetMeQuery } from '../../api/generated/endpoints';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/sessionSlice';
import { startSession } from '../../store/sessionThunks';
import { StartupScreen } from './StartupScreen';

/** Starts the session of a stored token whose user is not on the device. */
export function LoadUserScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const { data: user, error, isError, refetch } = useGetMeQuery();

  useEffect(() => {
    if (token && user) void dispatch(startSession({ token, user }));
  }, [token, user, dispatch]);

  return <StartupScreen error={isError ? error : null} onRetry={refetch} />;
}
