import type { ReactElement } from 'react';

import { usePagedList } from '../../hooks/usePagedList';
import { radii } from '../../styles/tokens';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { PhotoGrid } from '../photos/PhotoGrid';

const PAGE_SIZE = 12;

export function RecapPhotos({
  eventId,
  photoCount,
}: {
  eventId: string;
  photoCount: number;
}): ReactElement {
  const list = usePagedList('listEventPhotos', { eventId, limit: PAGE_SIZE });

  return (
    <>
      <SectionHeader title={formatCount(photoCount, 'photo')} />
      {list.items && <PhotoGrid photos={list.items.map((photo) => photo.url)} />}
      {!list.items && !list.isError && <Skeleton height={110} radius={radii.card} />}
      {list.isError && (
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
