import type { ReactElement } from 'react';

import { usePagedList } from '../../hooks/usePagedList';
import { radii } from '../../styles/tokens';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { PhotoGrid } from '../photos/PhotoGrid';

const PAGE_SIZE = 12;

interface RecapPhotosProps {
  eventId: string;
  photoCount: number;
  /** True while the screen shows an error whose retry also refetches the photos. */
  hasScreenError: boolean;
}

function PhotoRowSkeleton(): ReactElement {
  return (
    <Row gap="sm">
      {Array.from({ length: 3 }, (_, index) => (
        <Stack key={index} grow>
          <Skeleton height={108} radius={radii.card} />
        </Stack>
      ))}
    </Row>
  );
}

export function RecapPhotos({
  eventId,
  photoCount,
  hasScreenError,
}: RecapPhotosProps): ReactElement | null {
  const list = usePagedList('listEventPhotos', { eventId, limit: PAGE_SIZE });
  if (hasScreenError && list.isError && !list.items) return null;

  return (
    <>
      <SectionHeader title={formatCount(photoCount, 'photo')} />
      {list.items && <PhotoGrid photos={list.items.map((photo) => photo.url)} />}
      {!list.items && !list.isError && <PhotoRowSkeleton />}
      {list.isError && !hasScreenError && (
        <Notice
          message="Couldn't load the photos."
          actionLabel="Try again"
          onAction={list.onRefresh}
        />
      )}
      {list.hasNextPage && (
        <Button
          variant="neutral"
          size="small"
          label="Show more photos"
          loading={list.isFetchingNextPage}
          onPress={list.onLoadMore}
        />
      )}
    </>
  );
}
