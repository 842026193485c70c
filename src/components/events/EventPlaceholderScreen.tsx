import type { ReactElement } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { EventQuery } from '../../hooks/events/useEvent';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { SkeletonRows } from '../common/SkeletonRows';

/** Replaces a screen whose event is loading, failed to load or is not accessible. */
export function EventPlaceholderScreen({ query }: { query: EventQuery }): ReactElement {
  const navigation = useAppNavigation();

  function renderContent(): ReactElement {
    if (!query.error) return <SkeletonRows />;
    switch (getErrorCode(query.error)) {
      case 'membership_required':
        return (
          <EmptyState
            illustration="groups"
            title="This event is for group members"
            message="Ask whoever sent you this link for an invite to their group. Once you're approved, the event opens."
            actionLabel="Search groups"
            onAction={() => navigation.navigate('Groups')}
          />
        );
      // A truncated link has an invalid id.
      case 'invalid_input':
      case 'not_found':
        return (
          <EmptyState
            illustration="events"
            title="This event isn't available"
            message="It may have been removed, or the link is incomplete."
            actionLabel="See other events"
            onAction={() => navigation.popTo('Tabs', { screen: 'Events' })}
          />
        );
      default:
        return (
          <ErrorState
            title="Couldn't load this event"
            message={getErrorMessage(query.error)}
            onRetry={query.refetch}
          />
        );
    }
  }

  return (
    <Screen title="Event" onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
