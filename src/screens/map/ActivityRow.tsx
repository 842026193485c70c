import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ListRow } from '../../components/common/ListRow';
import { joinDetails } from '../../utils/formatAmount';
import {
  type ActivityItem,
  formatItemTitle,
  ITEM_APPEARANCES,
  listItemDetails,
} from './activityItems';

interface ActivityRowProps {
  item: ActivityItem;
  timeLabel: string;
  onSelect: (item: ActivityItem) => void;
}

/** A new item shifts the others, which gives each a new object, so items are compared by value. */
function arePropsEqual(previous: ActivityRowProps, next: ActivityRowProps): boolean {
  return (
    shallowEqual(previous.item, next.item) &&
    previous.timeLabel === next.timeLabel &&
    previous.onSelect === next.onSelect
  );
}

export const ActivityRow = memo(function ActivityRow({
  item,
  timeLabel,
  onSelect,
}: ActivityRowProps): ReactElement {
  return (
    <ListRow
      {...ITEM_APPEARANCES[item.kind]}
      title={formatItemTitle(item)}
      subtitle={joinDetails(listItemDetails(item, timeLabel))}
      onPress={() => onSelect(item)}
    />
  );
}, arePropsEqual);
