import { buildEvent } from '../../test/factories/events';
import { formatEventStart, formatLongDate, getEventPhase, isRosterOpen } from './eventTime';

describe('getEventPhase', () => {
  it.each([
    ['09:29', 'upcoming'],
    ['09:30', 'starting'],
    ['10:00', 'live'],
    ['12:00', 'live'],
    ['12:01', 'ended'],
  ])('at %s is %s for a cached event', (time, expectedPhase) => {
    expect(getEventPhase(buildEvent(), Date.parse(`2099-01-10T${time}:00-05:00`))).toBe(
      expectedPhase,
    );
  });

  it("trusts the server's status over a slow device clock", () => {
    expect(getEventPhase(buildEvent({ status: 'live' }), 0)).toBe('live');
  });
});

it.each([
  ['2099-01-10T09:29:00-05:00', false],
  ['2099-01-11T12:00:00-05:00', true],
  ['2099-01-11T12:01:00-05:00', false],
])('isRosterOpen at %s is %s', (now, expected) => {
  expect(isRosterOpen(buildEvent(), Date.parse(now))).toBe(expected);
});

it.each([
  ['2027-03-14T10:00:00-04:00', 'Sun, Mar 14 · 10:00 AM'],
  ['2027-03-14T02:30:00+09:00', 'Sun, Mar 14 · 2:30 AM'],
  ['2027-01-09T23:45:00-10:00', 'Sat, Jan 9 · 11:45 PM'],
])("formatEventStart shows %s on the campaign's wall clock", (startsAt, expectedText) => {
  expect(formatEventStart({ startsAt })).toBe(expectedText);
});

it.each([
  ['2027-01-09', 'Saturday, January 9'],
  ['2026-12-12', 'Saturday, December 12, 2026'],
])('formatLongDate shows %s in 2027 as "%s"', (date, expectedText) => {
  expect(formatLongDate(date, Date.parse('2027-06-01'))).toBe(expectedText);
});
