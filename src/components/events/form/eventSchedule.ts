/** Wall-clock arithmetic and repeat wording for the event form. */
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

import type { RepeatRule } from '../../../api/generated/endpoints';
import type { Option } from '../../common/option';

const MINUTES_PER_DAY = 24 * 60;
const WEEKDAY_ORDINALS = ['first', 'second', 'third', 'fourth'];

type RepeatChoice = RepeatRule | 'none';

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An `endTime` before `startTime` is on the next day. */
export function getDurationMinutes(startTime: string, endTime: string): number {
  return (
    (parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY
  );
}

export function addMinutesToTime(time: string, minuteCount: number): string {
  const minuteOfDay = (parseMinuteOfDay(time) + minuteCount) % MINUTES_PER_DAY;
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Lists the rules whose first date can be `startDate`. */
export function listRepeatOptions(startDate: string): Option<RepeatChoice>[] {
  const date = parseISO(startDate);
  const weekday = format(date, 'EEEE');
  const ordinal = WEEKDAY_ORDINALS[Math.floor((date.getDate() - 1) / 7)];
  const options: Option<RepeatChoice>[] = [
    { value: 'none', label: 'Does not repeat' },
    { value: 'weekly', label: `Every ${weekday}` },
  ];
  if (ordinal) options.push({ value: 'monthly', label: `Monthly on the ${ordinal} ${weekday}` });
  if (!isSameMonth(date, addWeeks(date, 1))) {
    options.push({ value: 'monthly_last', label: `Monthly on the last ${weekday}` });
  }
  return options;
}

/** Returns `choice`, or the other monthly rule when `startDate` only fits that one. */
export function resolveRepeatChoice(choice: RepeatChoice, startDate: string): RepeatChoice {
  if (listRepeatOptions(startDate).some(({ value }) => value === choice)) return choice;
  return choice === 'monthly' ? 'monthly_last' : 'monthly';
}
