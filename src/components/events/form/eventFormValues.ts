import { nextSaturday } from 'date-fns/nextSaturday';
import * as z from 'zod';

import type { EventCreate, EventRead, EventUpdate } from '../../../api/generated/endpoints';
import { zEventRepeat, zEventUpdate, zRepeatRule } from '../../../api/generated/zod';
import type { LatLng } from '../../../platform/mapTypes';
import { getWallClockDate, getWallClockTime, serializeDate } from '../../../utils/eventTime';
import { formatNumber } from '../../../utils/formatNumber';
import { createLocationValue, locationValueSchema } from '../../location/locationValue';
import { getDurationMinutes } from './eventSchedule';

const MAX_DURATION_HOURS = 12;
const DEFAULT_REPEAT_COUNT = 6;

const apiFields = zEventUpdate.shape;
const capacitySchema = apiFields.capacity.unwrap().unwrap();

/** The server's limits, read from the generated schemas. */
export const EVENT_LIMITS = {
  titleLength: Number(apiFields.title.maxLength),
  descriptionLength: Number(apiFields.description.unwrap().unwrap().maxLength),
  meetingPointLength: Number(apiFields.meetingPoint.unwrap().unwrap().maxLength),
  maxCapacity: Number(capacitySchema.maxValue),
  minRepeatCount: Number(zEventRepeat.shape.count.minValue),
  maxRepeatCount: Number(zEventRepeat.shape.count.maxValue),
};

/** Returns null for an empty field, and NaN unless `text` is a whole number such as "1,200". */
function parseCapacity(text: string): number | null {
  const digits = text.trim().replace(/[, ](?=\d{3}$)/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const eventFormSchema = z
  .object({
    groupId: z.string(),
    title: z.string().trim().min(1, 'Give your event a name.'),
    description: z.string(),
    startDate: apiFields.startDate,
    startTime: apiFields.startTime,
    endTime: apiFields.endTime,
    repeatChoice: z.enum(['none', ...zRepeatRule.options]),
    repeatCount: zEventRepeat.shape.count,
    location: locationValueSchema.refine(
      ({ position }) => position !== null,
      'Choose where to meet.',
    ),
    meetingPoint: z.string(),
    radiusM: z.number(),
    capacity: z
      .string()
      .refine(
        (text) => capacitySchema.nullable().safeParse(parseCapacity(text)).success,
        `Enter a whole number from 1 to ${formatNumber(EVENT_LIMITS.maxCapacity)}, or leave it empty.`,
      ),
  })
  .refine(
    ({ startTime, endTime }) =>
      startTime !== endTime && getDurationMinutes(startTime, endTime) <= MAX_DURATION_HOURS * 60,
    { path: ['endTime'], error: `End after the start, within ${MAX_DURATION_HOURS} hours.` },
  );

export type EventFormValues = z.infer<typeof eventFormSchema>;

export function createDefaultValues(
  groupId: string,
  position: LatLng | undefined,
): EventFormValues {
  return {
    groupId,
    title: '',
    description: '',
    startDate: serializeDate(nextSaturday(new Date())),
    startTime: '10:00',
    endTime: '12:00',
    repeatChoice: 'none',
    repeatCount: DEFAULT_REPEAT_COUNT,
    // Not GPS: an organizer who plans from home must not publish that position by default.
    location: { mode: 'pin', position: position ?? null },
    meetingPoint: '',
    radiusM: apiFields.radiusM.parse(undefined),
    capacity: '',
  };
}

export function readFormValues(event: EventRead): EventFormValues {
  return {
    ...createDefaultValues(event.groupId, undefined),
    title: event.title,
    description: event.description,
    startDate: getWallClockDate(event.startsAt),
    startTime: getWallClockTime(event.startsAt),
    endTime: getWallClockTime(event.endsAt),
    location: createLocationValue(event),
    meetingPoint: event.meetingPoint,
    radiusM: event.radiusM,
    capacity: String(event.capacity ?? ''),
  };
}

/** `values` must have passed `eventFormSchema`. */
export function buildEventFields(values: EventFormValues): Omit<EventUpdate, 'scope'> {
  const fields = {
    ...values,
    ...values.location.position,
    capacity: parseCapacity(values.capacity),
  };
  return zEventUpdate.omit({ scope: true }).parse(fields);
}

export function buildEventCreate(id: string, values: EventFormValues): EventCreate {
  const { groupId, repeatChoice, repeatCount } = values;
  const repeat = repeatChoice === 'none' ? null : { rule: repeatChoice, count: repeatCount };
  return { ...buildEventFields(values), id, groupId, repeat };
}
