import type { EventSummary } from '../../api/generated/endpoints';
import { useShareLink } from '../../hooks/useShareLink';
import { formatEventStart } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';

/** Shares an event's link with its title and `details`, which defaults to the start time. */
export function useShareEvent(): (event: EventSummary, details?: string) => Promise<void> {
  const shareLink = useShareLink();

  return (event, details = formatEventStart(event)) =>
    shareLink({ path: `events/${event.id}`, message: joinDetails([event.title, details]) });
}
