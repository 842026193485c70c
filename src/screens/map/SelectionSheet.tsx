import type { ReactElement } from 'react';

import type { PresenceRead } from '../../api/generated/endpoints';
import type { ActivityItem } from './activityItems';
import { FeedList } from './FeedList';
import type { MapFilters } from './mapFilters';
import { MapSheet } from './MapSheet';
import { PinCard } from './PinCard';
import { StackList } from './StackList';
import type { MapSelection } from './useMapSelection';

interface SelectionSheetProps {
  visible: boolean;
  selection: MapSelection;
  filters: MapFilters;
  presences: PresenceRead[];
  headerHeight: number;
  onPreferredHeightChange: (height: number) => void;
  onSelectFeedItem: (item: ActivityItem) => void;
  onClose: () => void;
}

export function SelectionSheet({
  selection,
  filters,
  presences,
  onSelectFeedItem,
  ...sheetProps
}: SelectionSheetProps): ReactElement {
  switch (selection.type) {
    case 'feed':
      return (
        <MapSheet key="feed" {...sheetProps} listTitle="Live feed">
          <FeedList filters={filters} presences={presences} onSelect={onSelectFeedItem} />
        </MapSheet>
      );
    case 'stack':
      return (
        <MapSheet key="stack" {...sheetProps} listTitle="At this spot">
          <StackList gridZoom={selection.gridZoom} cells={selection.cells} filters={filters} />
        </MapSheet>
      );
    case 'item':
      return (
        <MapSheet key="item" {...sheetProps}>
          <PinCard key={selection.item.id} item={selection.item} onNavigate={sheetProps.onClose} />
        </MapSheet>
      );
  }
}
