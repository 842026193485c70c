import * as z from 'zod';

import { deserializeValue } from './storedValue';

const FORMAT = {
  version: 2,
  schema: z.object({ bags: z.number() }),
  migrate: (bags: unknown) => ({ bags }),
};

test.each([
  ['the current version', '{"version":2,"data":{"bags":3}}'],
  ['an earlier version', '{"version":1,"data":3}'],
])('a value of %s is read', (_name, text) => {
  expect(deserializeValue(FORMAT, text)).toEqual({ bags: 3 });
});

test.each([
  ['a later version', '{"version":3,"data":{"bags":3}}'],
  ['a schema mismatch', '{"version":2,"data":{"bags":"3"}}'],
  ['truncated JSON', '{"version":2,"da'],
])('%s reads as null', (_name, text) => {
  expect(deserializeValue(FORMAT, text)).toBeNull();
});
