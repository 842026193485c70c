import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { DateTimeField } from '../../components/events/DateTimeField';
import { useEventFiles } from '../../hooks/events/useEventFiles';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { serializeDate } from '../../utils/eventTime';

const MAX_RANGE_DAYS = 731;
const DEFAULT_MONTH_COUNT = 3;
const MONTH_COUNT_OPTIONS = [
  { value: 1, label: '1 month' },
  { value: 3, label: '3 months' },
  { value: 12, label: '12 months' },
];

interface DateRange {
  startDate: string;
  endDate: string;
}

function buildRecentRange(monthCount: number, now: number): DateRange {
  return {
    startDate: serializeDate(subMonths(now, monthCount)),
    endDate: serializeDate(new Date(now)),
  };
}

function validateRange({ startDate, endDate }: DateRange): string | null {
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
  if (dayCount < 0) return 'Choose a date on or after the first one.';
  return dayCount > MAX_RANGE_DAYS ? 'Export up to 2 years at a time.' : null;
}

export function AttendanceExportScreen({
  navigation,
  route,
}: RootScreenProps<'AttendanceExport'>): ReactElement {
  const { groupId } = route.params;
  const now = useNow();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { isDownloading, shareGroupAttendance } = useEventFiles(setErrorMessage);
  const [range, setRange] = useState(() => buildRecentRange(DEFAULT_MONTH_COUNT, now));
  const [monthCount, setMonthCount] = useState<number | undefined>(DEFAULT_MONTH_COUNT);
  const rangeError = validateRange(range);

  function selectMonthCount(nextMonthCount: number): void {
    setMonthCount(nextMonthCount);
    setRange(buildRecentRange(nextMonthCount, now));
  }

  function changeRange(change: Partial<DateRange>): void {
    setMonthCount(undefined);
    setRange({ ...range, ...change });
  }

  async function exportAttendance(): Promise<void> {
    setErrorMessage(null);
    await shareGroupAttendance({ groupId, ...range });
  }

  return (
    <Screen
      title="Export attendance"
      onClose={navigation.goBack}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label="Export CSV"
            loading={isDownloading}
            disabled={rangeError !== null}
            onPress={exportAttendance}
          />
        </>
      }
    >
      <EmptyState
        card
        illustration="events"
        title="Volunteer hours"
        message="A spreadsheet with one row per person and event, for the dates you choose."
      />
      <ChipRow
        justified
        aria-label="Period"
        options={MONTH_COUNT_OPTIONS}
        value={monthCount}
        onChange={selectMonthCount}
      />
      <DateTimeField
        mode="date"
        label="From"
        value={range.startDate}
        onChange={(startDate) => changeRange({ startDate })}
      />
      <DateTimeField
        mode="date"
        label="To"
        value={range.endDate}
        error={rangeError}
        onChange={(endDate) => changeRange({ endDate })}
      />
    </Screen>
  );
}
