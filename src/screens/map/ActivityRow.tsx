import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { ListRow } from '../../components/common/ListRow';
import { RouteOutline } from '../../components/routes/RouteOutline';
import { joinByline } from '../../utils/joinByline';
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

/** A route's outline never changes, so only its presence is compared. */
function getComparableFields(item: ActivityItem): object {
  return item.kind === 'cleanup' ? { ...item, routeOutline: item.routeOutline !== null } : item;
}

/** A new item shifts the others, which gives each a new object, so items are compared by value. */
function arePropsEqual(previous: ActivityRowProps, next: ActivityRowProps): boolean {
  return (
    shallowEqual(getComparableFields(previous.item), getComparableFields(next.item)) &&
    previous.timeLabel === next.timeLabel &&
    previous.onSelect === next.onSelect
  );
}

export const ActivityRow = memo(function ActivityRow({
  item,
  timeLabel,
  onSelect,
}: ActivityRowProps): ReactElement {
  const outline = item.kind === 'cleanup' ? item.routeOutline : null;

  return (
    <ListRow
      {...ITEM_APPEARANCES[item.kind]}
      leading={outline && <RouteOutline outline={outline} />}
      title={formatItemTitle(item)}
      subtitle={joinByline(listItemDetails(item, timeLabel))}
      onPress={() => onSelect(item)}
    />
  );
}, arePropsEqual);
