import { buildEvent } from '../../../../test/factories/events';
import {
  buildEventFields,
  eventFormSchema,
  type EventFormValues,
  readFormValues,
} from './eventFormValues';
import { listRepeatOptions, resolveRepeatChoice } from './eventSchedule';

const validValues = readFormValues(buildEvent());

function listInvalidFields(change: Partial<EventFormValues>) {
  return (
    eventFormSchema
      .safeParse({ ...validValues, ...change })
      .error?.issues.map(({ path }) => path[0]) ?? []
  );
}

it.each([
  ['', null],
  [' 40 ', 40],
  ['1,200', 1200],
])('reads the capacity "%s" as %s', (capacity, expectedCapacity) => {
  expect(buildEventFields({ ...validValues, capacity }).capacity).toBe(expectedCapacity);
});

it.each(['0', '-3', '4.5', '4,5', 'forty', '5001'])('refuses the capacity "%s"', (capacity) => {
  expect(listInvalidFields({ capacity })).toEqual(['capacity']);
});

it.each([
  ['10:00', '10:00', ['endTime']],
  ['10:00', '00:00', ['endTime']],
  ['22:00', '01:00', []],
])('validates the times %s to %s', (startTime, endTime, expectedFields) => {
  expect(listInvalidFields({ startTime, endTime })).toEqual(expectedFields);
});

it.each([
  ['2027-01-09', ['Monthly on the second Saturday']],
  ['2027-02-27', ['Monthly on the fourth Saturday', 'Monthly on the last Saturday']],
  ['2027-01-30', ['Monthly on the last Saturday']],
])('offers the monthly rules that fit %s', (date, expectedLabels) => {
  const labels = listRepeatOptions(date).map(({ label }) => label);

  expect(labels).toEqual(['Does not repeat', 'Every Saturday', ...expectedLabels]);
});

it('switches the monthly rule when the new date does not fit it', () => {
  expect(resolveRepeatChoice('monthly', '2027-01-30')).toBe('monthly_last');
});
