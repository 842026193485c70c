import * as z from 'zod';

export const MAX_BAGS = 50;
const MAX_POUNDS = 500;

/** The fields as typed. `poundsText` is parsed by `parsePounds`. */
export const amountValuesSchema = z.object({ bags: z.number(), poundsText: z.string() });

export type AmountValues = z.infer<typeof amountValuesSchema>;

const poundsSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/(lbs?|pounds?)\.?\s*$/i, '')
      .trim()
      .replace(',', '.'),
  )
  .pipe(
    z
      .string()
      .regex(/^\d*\.?\d*$/, 'Enter the weight as a number, like 12.4.')
      // "12.50" is accepted, but not "1,000": its comma is not a decimal separator.
      .regex(/^\d*(\.\d?0?)?$/, `Enter up to ${MAX_POUNDS} lb, one decimal at most.`),
  )
  .transform((text) => Number(`0${text}`))
  .pipe(z.number().max(MAX_POUNDS, `Enter ${MAX_POUNDS} lb or less.`));

/** Empty text is 0 pounds. So is invalid text, which also has an `error`. */
export function parsePounds(text: string): { pounds: number; error: string | null } {
  const { data, error } = poundsSchema.safeParse(text);
  return { pounds: data ?? 0, error: error?.issues[0]?.message ?? null };
}

export function createAmountValues({ bags = 0, pounds = 0 } = {}): AmountValues {
  return { bags, poundsText: pounds > 0 ? String(pounds) : '' };
}
