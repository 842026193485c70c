import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { type ReactElement, useState } from 'react';

import { useEventFiles } from '../../hooks/events/useEventFiles';
import { useNow } from '../../hooks/useNow';
import { serializeDate } from '../../utils/eventTime';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from './DateTimeField';

const MAX_RANGE_DAYS = 731;
const DEFAULT_MONTH_COUNT = 3;
const MONTH_COUNT_OPTIONS = [
  { value: 1, label: 'Past month' },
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

function ExportForm({ groupId }: { groupId: string }): ReactElement {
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
    <>
      <ChipRow
        wrap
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
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label="Export CSV"
        loading={isDownloading}
        disabled={rangeError !== null}
        onPress={exportAttendance}
      />
    </>
  );
}

interface AttendanceExportSheetProps {
  groupId: string;
  visible: boolean;
  onClose: () => void;
}

export function AttendanceExportSheet({
  groupId,
  ...sheetProps
}: AttendanceExportSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title="Export attendance"
      subtitle="One row per person and event, with volunteer hours."
    >
      <ExportForm groupId={groupId} />
    </Sheet>
  );
}
