import type { ReactElement } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';

interface GroupLoadErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** True when the group is gone, or when a truncated link gave a malformed id. */
export function isGroupMissing(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'invalid_input';
}

export function GroupLoadError({ error, onRetry }: GroupLoadErrorProps): ReactElement {
  const navigation = useAppNavigation();

  if (!isGroupMissing(error)) {
    return (
      <ErrorState
        title="Couldn't load this group"
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title="This group isn't available"
      message="It may have been removed, or the link may be incomplete."
      actionLabel="Find a group"
      onAction={() => navigation.popTo('Groups')}
    />
  );
}
