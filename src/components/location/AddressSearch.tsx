import { skipToken } from '@reduxjs/toolkit/query';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trees from 'lucide-react-native/icons/trees';
import { type ReactElement, useState } from 'react';

import {
  type GeocodeKind,
  type GeocodeResult,
  useSearchAddressesQuery,
} from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import type { IconComponent } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

const KIND_ICONS: Record<GeocodeKind, IconComponent> = {
  address: House,
  intersection: Signpost,
  street: Signpost,
  park: Trees,
  station: TramFront,
  neighborhood: MapIcon,
  zip: MapIcon,
  borough: MapIcon,
};

interface AddressResultsProps {
  query: string;
  onSelect: (result: GeocodeResult) => void;
}

function AddressResults({ query, onSelect }: AddressResultsProps): ReactElement {
  const { id: campaignId } = useActiveCampaign();
  const isOnline = useIsOnline();
  // `data` keeps the previous query's results on screen while the user types.
  const { data, isError, isFetching, refetch } = useSearchAddressesQuery(
    isOnline ? { campaignId, query } : skipToken,
  );

  if (!isOnline) {
    return <OfflineBanner message="Address search needs a connection. You can still drop a pin." />;
  }
  if (isError && !isFetching) return <ErrorState card title="Couldn't search" onRetry={refetch} />;
  if (!data || (isFetching && data.items.length === 0)) return <SkeletonRows rowCount={3} />;
  if (data.items.length === 0) {
    return (
      <EmptyState
        card
        illustration="search"
        title="No places found"
        message="Check the spelling, or try the nearest corner."
      />
    );
  }
  return (
    <Stack gap="xs">
      {data.items.map((result) => (
        <ListRow
          key={`${result.kind} ${result.label} ${result.lat} ${result.lng}`}
          title={result.label}
          subtitle={result.detail}
          icon={KIND_ICONS[result.kind]}
          onPress={() => onSelect(result)}
        />
      ))}
      <Divider />
    </Stack>
  );
}

interface AddressSearchProps {
  onSelect: (result: GeocodeResult) => void;
  onDropPin: () => void;
  onClose: () => void;
}

export function AddressSearch({ onSelect, onDropPin, onClose }: AddressSearchProps): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  return (
    <Screen title="Find an address" onClose={onClose}>
      <SearchField
        label="Address or place"
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
      />
      {query.length >= MIN_QUERY_LENGTH ? (
        <AddressResults query={query} onSelect={onSelect} />
      ) : (
        <EmptyState
          card
          illustration="search"
          title="Where is it?"
          message="Type an address, a corner, a park, a station, a neighborhood or a ZIP code."
        />
      )}
      <ListRow title="Choose on the map" icon={MapPin} tone="neutral" onPress={onDropPin} />
    </Screen>
  );
}
