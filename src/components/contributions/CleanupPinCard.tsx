import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useGetContributionQuery } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { CleanupFigures } from './CleanupFigures';
import { CleanupSkeleton } from './CleanupSkeleton';
import { summarizeContribution } from './cleanupSummary';

interface CleanupPinCardProps {
  contributionId: string;
  /** Called before the cleanup's screen opens. */
  onNavigate: () => void;
}

/** The content of the map's sheet for a cleanup's pin or route line. */
export function CleanupPinCard({ contributionId, onNavigate }: CleanupPinCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { currentData: contribution, error, refetch } = useGetContributionQuery({ contributionId });

  if (getErrorCode(error) === 'not_found') {
    return <Notice tone="neutral" message="This cleanup is no longer on the map." />;
  }
  if (!contribution && error) {
    return (
      <ErrorState
        title="Couldn't load this cleanup"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  if (!contribution) {
    return (
      <Stack>
        <CleanupSkeleton />
        <Skeleton height={sizes.button} radius={radii.full} />
      </Stack>
    );
  }

  function openCleanup(): void {
    onNavigate();
    navigation.navigate('CleanupDetail', { contributionId });
  }

  const summary = summarizeContribution(contribution);
  const [photo] = summary.photos;
  return (
    <Stack>
      <Row align="flex-start">
        <Stack grow gap="xs" align="flex-start">
          <AppText role="heading" variant="heading">
            {summary.title}
          </AppText>
          <AppText variant="caption" color="muted">
            {summary.subtitle}
          </AppText>
          {contribution.groupName && <Badge icon={Users} label={contribution.groupName} />}
        </Stack>
        {photo && (
          <PhotoThumbnail
            photo={photo}
            aria-label="Cleanup photo"
            onPress={openCleanup}
            style={styles.photo}
          />
        )}
      </Row>
      {summary.note ? <AppText numberOfLines={2}>{summary.note}</AppText> : null}
      <CleanupFigures summary={summary} status="saved" />
      <Button label="View cleanup" onPress={openCleanup} />
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 76, height: 76 } });
