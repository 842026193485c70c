import { buildOffer, buildPartner } from '../../test/factories/rewards';
import { getUnavailableReason, sortOffers } from './offers';

const OFFERS = [
  buildOffer({ title: 'sold out', stock: 0, costPoints: 10 }),
  buildOffer({ title: 'near', costPoints: 500 }),
  buildOffer({ title: 'far', costPoints: 100, partner: buildPartner({ lat: 40.8 }) }),
];

test('sorts by distance, with sold-out offers last', () => {
  const offers = sortOffers(OFFERS, { lat: 40.6727, lng: -73.9833 });

  expect(offers.map(({ title }) => title)).toEqual(['near', 'far', 'sold out']);
});

test('sorts by cost without a position', () => {
  expect(sortOffers(OFFERS, null).map(({ title }) => title)).toEqual(['far', 'near', 'sold out']);
});

test.each([
  [150, 1, null],
  [149, 1, '1 more to go'],
  [-900, 1, '1,050 more to go'],
  [0, 0, 'Sold out'],
])('a balance of %d and a stock of %d give the reason %s', (balance, stock, expected) => {
  expect(getUnavailableReason(buildOffer({ stock }), balance)).toBe(expected);
});
