import type { ReactElement } from 'react';

import type { EventRead, SeriesScope } from '../../api/generated/endpoints';
import { formatWallClockDate } from '../../utils/eventTime';
import { formatCount } from '../../utils/formatNumber';
import type { Option } from '../common/option';
import { OptionCards } from '../common/OptionCards';

interface SeriesScopeOptionsProps {
  event: EventRead;
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeOptions({
  event,
  value,
  onChange,
}: SeriesScopeOptionsProps): ReactElement {
  const options: Option<SeriesScope>[] = [
    { value: 'single', label: 'Only this date', description: formatWallClockDate(event.startsAt) },
    {
      value: 'following',
      label: 'This and all later dates',
      description: formatCount(1 + event.laterDateCount, 'event'),
    },
  ];
  return <OptionCards aria-label="Dates" options={options} value={value} onChange={onChange} />;
}
