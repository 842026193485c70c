import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { AreaKind, AreaRead } from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';
import { AREA_NOUNS } from './areaKinds';

const MAX_QUERY_LENGTH = 200;

interface AreaResultsProps {
  kind: AreaKind;
  query: string;
  selectedAreaId?: string | null;
  onSelect: (area: AreaRead) => void;
}

function AreaResults({ kind, query, selectedAreaId, onSelect }: AreaResultsProps): ReactElement {
  const campaign = useActiveCampaign();
  const list = usePagedList('listAreas', { campaignId: campaign.id, kind, query });
  const errorTitle = `Couldn't load ${AREA_NOUNS[kind]}s`;

  if (!list.items) {
    return list.isError ? (
      <ErrorState title={errorTitle} onRetry={list.onRefresh} />
    ) : (
      <SkeletonRows />
    );
  }
  if (list.items.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={`No ${AREA_NOUNS[kind]} found`}
        message="Check the spelling, or search by borough."
      />
    );
  }
  return (
    <Stack gap="xs">
      {list.items.map((area) => (
        <ListRow
          key={area.id}
          title={area.name}
          subtitle={area.boroughName}
          aria-label={area.id === selectedAreaId ? `${area.name}, selected` : undefined}
          trailing={area.id === selectedAreaId && <Icon icon={Check} color="contribution" />}
          onPress={() => onSelect(area)}
        />
      ))}
      {list.hasNextPage && (
        <Button
          label={list.isError ? 'Try again' : 'Show more'}
          variant="neutral"
          loading={list.isFetchingNextPage}
          onPress={list.onLoadMore}
        />
      )}
    </Stack>
  );
}

interface AreaPickerSheetProps extends Omit<AreaResultsProps, 'query'> {
  visible: boolean;
  title?: string;
  /** Rendered above the results while the search field is empty. */
  header?: ReactNode;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function AreaPickerSheet({
  visible,
  kind,
  title = `Choose a ${AREA_NOUNS[kind]}`,
  header,
  selectedAreaId,
  onSelect,
  onClose,
}: AreaPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query.trim());

  function handleClose(): void {
    setQuery('');
    onClose();
  }

  function handleSelect(area: AreaRead): void {
    handleClose();
    onSelect(area);
  }

  return (
    <Sheet
      fullHeight
      visible={visible}
      title={title}
      onClose={handleClose}
      header={
        <SearchField
          label={`Search ${AREA_NOUNS[kind]}s`}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      }
    >
      {query === '' && header}
      <AreaResults
        kind={kind}
        query={debouncedQuery}
        selectedAreaId={selectedAreaId}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
