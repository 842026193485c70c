import { computeSelectionPadding } from './sheetLayout';

const SMALL_PHONE = { mapHeight: 570, headerHeight: 130 };

test('the padding covers the header, the pin and the sheet', () => {
  const padding = computeSelectionPadding({ ...SMALL_PHONE, preferredSheetHeight: 300 });

  expect(padding).toEqual({ top: 182, right: 0, bottom: 300, left: 0 });
});

test('content taller than the map leaves room for the pin', () => {
  const padding = computeSelectionPadding({ ...SMALL_PHONE, preferredSheetHeight: 900 });

  expect(padding).toEqual({ top: 182, right: 0, bottom: 372, left: 0 });
});

test("a list's height does not depend on its content", () => {
  const padding = computeSelectionPadding(
    { ...SMALL_PHONE, preferredSheetHeight: 0 },
    { isList: true },
  );

  expect(padding.bottom).toBe(335);
});
