import type { AppThunk } from '../store/types';
import { generatedApi, type EventRead } from './generated/endpoints';

/** Displays a mutation's response without waiting for the refetch that follows it. */
export function cacheEvent(event: EventRead): AppThunk {
  return (dispatch) => {
    dispatch(generatedApi.util.updateQueryData('getEvent', { eventId: event.id }, () => event));
  };
}
