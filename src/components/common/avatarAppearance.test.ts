import { getAvatarInitial, listAvatarTones } from './avatarAppearance';

test.each([
  [' maya Okafor', 'M'],
  ['3rd Street Block Club', 'S'],
  ['5th & Union', 'U'],
  ['Émile', 'É'],
  ['311', '3'],
  ['', '?'],
])('the initial of %p is %p', (name, expected) => {
  expect(getAvatarInitial(name)).toBe(expected);
});

test('adjacent avatars get different tones', () => {
  expect(listAvatarTones(['Ada', 'Ada', 'Ada'])).toEqual(['event', 'points', 'event']);
});
