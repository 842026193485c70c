import { joinByline } from './joinByline';

test('short parts wrap only after a dot', () => {
  expect(joinByline(['Just now', null, 'Park Slope'])).toBe('Just\u00a0now\u00a0· Park\u00a0Slope');
});

test('a long part keeps its line break opportunities', () => {
  expect(joinByline(['Maximiliana Featherstonehaugh'])).toBe('Maximiliana Featherstonehaugh');
});
