import type { ReactElement } from 'react';

import type { LeaderboardSubject, Period } from '../../api/generated/endpoints';
import { ChipRow } from '../../components/common/ChipRow';
import type { Option } from '../../components/common/option';
import { Row } from '../../components/common/Row';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Stack } from '../../components/common/Stack';
import { BoroughChip } from './BoroughChip';

const SUBJECT_OPTIONS: Option<LeaderboardSubject>[] = [
  { value: 'individuals', label: 'Individuals' },
  { value: 'groups', label: 'Groups' },
];
const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all', label: 'All time' },
];

export interface LeaderboardFilter {
  subject: LeaderboardSubject;
  period: Period;
  boroughId: string | undefined;
}

interface LeaderboardFiltersProps {
  filter: LeaderboardFilter;
  onChange: (changes: Partial<LeaderboardFilter>) => void;
}

export function LeaderboardFilters({ filter, onChange }: LeaderboardFiltersProps): ReactElement {
  return (
    <Stack gap="sm">
      <SegmentedControl
        aria-label="Leaderboard"
        options={SUBJECT_OPTIONS}
        value={filter.subject}
        onChange={(subject) => onChange({ subject })}
      />
      <Row gap="xs" wrap justify="space-between">
        <ChipRow
          wrap
          aria-label="Period"
          options={PERIOD_OPTIONS}
          value={filter.period}
          onChange={(period) => onChange({ period })}
        />
        <BoroughChip
          boroughId={filter.boroughId ?? null}
          onChange={(boroughId) => onChange({ boroughId: boroughId ?? undefined })}
        />
      </Row>
    </Stack>
  );
}
