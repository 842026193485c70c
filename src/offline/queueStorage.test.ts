import AsyncStorage from '@react-native-async-storage/async-storage';

import { readQueueItems } from './queueStorage';

// Devices hold text like this. Never edit it: a new format needs a migration and a new case.
const VERSION_1_CONTRIBUTION =
  '{"version":1,"data":{"id":"a","kind":"contribution","campaignId":"c",' +
  '"position":{"lat":40.6727,"lng":-73.9833},"bags":3,"pounds":12.4,"note":"Café","photos":["p.jpg"],' +
  '"groupId":"g","savedAt":"2027-01-09T16:00:00.000Z","sequence":1,"refusalCode":null}}';

test('a version 1 contribution opens whole', async () => {
  await AsyncStorage.setItem('account/ada/queue/a', VERSION_1_CONTRIBUTION);

  expect(await readQueueItems('ada')).toMatchObject([
    {
      id: 'a',
      kind: 'contribution',
      campaignId: 'c',
      position: { lat: 40.6727, lng: -73.9833 },
      bags: 3,
      pounds: 12.4,
      note: 'Café',
      photos: ['p.jpg'],
      groupId: 'g',
      savedAt: '2027-01-09T16:00:00.000Z',
    },
  ]);
});

test.each([
  ['report', '"kind":"report","size":"large"', { kind: 'report', size: 'large' }],
  [
    'route',
    '"kind":"contribution","route":[[{"lat":40,"lng":-74,"t":5}]],"distanceM":310',
    { route: [[{ lat: 40, lng: -74, t: 5 }]], distanceM: 310 },
  ],
  [
    'report cleanup',
    '"kind":"contribution","reportId":"r","beforePhoto":"p.jpg"',
    { reportId: 'r', beforePhoto: 'p.jpg' },
  ],
])('a version 1 %s opens whole', async (_name, fieldsText, expectedFields) => {
  const text = VERSION_1_CONTRIBUTION.replace('"kind":"contribution"', fieldsText);
  await AsyncStorage.setItem('account/ada/queue/a', text);

  expect(await readQueueItems('ada')).toMatchObject([expectedFields]);
});

test('an unreadable item does not hide the others', async () => {
  await AsyncStorage.setItem('account/ada/queue/a', VERSION_1_CONTRIBUTION);
  await AsyncStorage.setItem('account/ada/queue/b', '{"version":1,"da');

  expect(await readQueueItems('ada')).toMatchObject([{ id: 'a' }]);
});
