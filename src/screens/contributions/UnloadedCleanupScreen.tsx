import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Screen } from '../../components/common/Screen';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { CleanupSkeleton } from '../../components/contributions/CleanupSkeleton';
import { MapPlaceholder } from '../../components/map/MapPlaceholder';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { UnloadedCleanup } from './useCleanup';
import { useHeroLayout } from './useHeroLayout';

export function UnloadedCleanupScreen({ cleanup }: { cleanup: UnloadedCleanup }): ReactElement {
  const navigation = useAppNavigation();
  const { heroHeight } = useHeroLayout();

  if (cleanup.status === 'loading') {
    return (
      <HeroScreen
        onBack={navigation.goBack}
        heroHeight={heroHeight}
        hero={<MapPlaceholder visible />}
      >
        <CleanupSkeleton />
        <SkeletonRows rowCount={2} />
      </HeroScreen>
    );
  }

  return (
    <Screen title="Cleanup" onBack={navigation.goBack}>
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
