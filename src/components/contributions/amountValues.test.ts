import { parsePounds } from './amountValues';

test.each([
  ['12,4', 12.4],
  [' 12.4 ', 12.4],
  ['.5', 0.5],
  ['12.', 12],
  ['12.50', 12.5],
  ['12 LBS', 12],
  ['007', 7],
  ['500', 500],
  ['.', 0],
  ['', 0],
])('"%s" is %d pounds', (text, expected) => {
  expect(parsePounds(text)).toEqual({ pounds: expected, error: null });
});

test.each([
  ['500.1', 'Enter 500 lb or less.'],
  ['12.45', 'Enter up to 500 lb, one decimal at most.'],
  ['1,000', 'Enter up to 500 lb, one decimal at most.'],
  ['-3', 'Enter the weight as a number, like 12.4.'],
  ['1e2', 'Enter the weight as a number, like 12.4.'],
  ['1.2.3', 'Enter the weight as a number, like 12.4.'],
  ['5 kg', 'Enter the weight as a number, like 12.4.'],
])('"%s" is refused with its cause', (text, expected) => {
  expect(parsePounds(text).error).toBe(expected);
});
