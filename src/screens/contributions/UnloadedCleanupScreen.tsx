import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii } from '../../styles/tokens';
import type { UnloadedCleanup } from './useCleanup';

export function UnloadedCleanupScreen({ cleanup }: { cleanup: UnloadedCleanup }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Screen title="Cleanup" onBack={navigation.goBack}>
      {cleanup.status === 'loading' && (
        <>
          <Skeleton height={180} radius={radii.card} />
          <SkeletonRows rowCount={4} />
        </>
      )}
      {cleanup.status === 'removed' && (
        <EmptyState
          illustration="search"
          title="This cleanup is no longer here"
          message="It was deleted or taken off the map."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
      {cleanup.status === 'failed' && (
        <ErrorState
          title="Couldn't load this cleanup"
          message={getErrorMessage(cleanup.error)}
          onRetry={cleanup.refetch}
        />
      )}
    </Screen>
  );
}
