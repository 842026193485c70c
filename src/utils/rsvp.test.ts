import { buildEvent } from '../../test/factories/events';
import { applyRsvpChange, getMaxGuestCount } from './rsvp';

const nearlyFullEvent = buildEvent({ capacity: 20, goingCount: 18, spotsLeft: 2 });

describe('applyRsvpChange', () => {
  it('counts guests against the free spots', () => {
    const event = applyRsvpChange(nearlyFullEvent, { kind: 'save', guestCount: 1 });

    expect(event).toMatchObject({ rsvpStatus: 'going', goingCount: 20, spotsLeft: 0 });
  });

  it('waitlists a whole party that does not fit', () => {
    const event = applyRsvpChange(nearlyFullEvent, { kind: 'save', guestCount: 2 });

    expect(event).toMatchObject({ rsvpStatus: 'waitlisted', goingCount: 18, waitlistCount: 3 });
  });

  it('frees the spots of a cancelled party', () => {
    const event = applyRsvpChange(
      { ...nearlyFullEvent, rsvpStatus: 'going', guestCount: 2 },
      { kind: 'cancel' },
    );

    expect(event).toMatchObject({ rsvpStatus: 'cancelled', goingCount: 15, spotsLeft: 5 });
  });

  it('does not count a change that the event already contains', () => {
    const event = applyRsvpChange(
      { ...nearlyFullEvent, rsvpStatus: 'going' },
      { kind: 'save', guestCount: 0 },
    );

    expect(event.goingCount).toBe(18);
  });
});

it.each([
  ['without a capacity', buildEvent(), 5],
  [
    'for a party that is going',
    { ...nearlyFullEvent, rsvpStatus: 'going' as const, guestCount: 1 },
    3,
  ],
  ['for a small event', buildEvent({ capacity: 3, spotsLeft: 0 }), 2],
])('getMaxGuestCount %s', (_description, event, expectedCount) => {
  expect(getMaxGuestCount(event)).toBe(expectedCount);
});
