import { parseDeepLink } from './deepLinks';

const SCREENS = {
  Settings: { component: () => null },
  EventDetail: { component: () => null, path: 'events/:eventId' },
};

test.each([
  'stoopsweep://events/42',
  'STOOPSWEEP://events/42/',
  'stoopsweep://events/42?utm_source=chat#top',
  'https://stoopsweep.example/events/42',
])('%s opens the event', (url) => {
  expect(parseDeepLink(url, SCREENS)).toEqual({ name: 'EventDetail', params: { eventId: '42' } });
});

test.each(['stoopsweep://', 'stoopsweep://Settings', 'stoopsweep://events', 'other://events/42'])(
  '%s opens nothing',
  (url) => {
    expect(parseDeepLink(url, SCREENS)).toBeNull();
  },
);

test('a broken escape sequence does not throw', () => {
  expect(() => parseDeepLink('stoopsweep://events/%E0%A4%A', SCREENS)).not.toThrow();
});
