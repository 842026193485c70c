import * as z from 'zod';

import { zRedemptionRead } from '../api/generated/zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 15;

export const receivedRedemptionSchema = zRedemptionRead.extend({
  /** The device's clock when the response with `serverTime` arrived, in epoch milliseconds. */
  receivedAt: z.number(),
});

export type ReceivedRedemption = z.infer<typeof receivedRedemptionSchema>;

/** Uses the device's clock only for the time since the response, so its offset cancels out. */
export function getRemainingSeconds(redemption: ReceivedRedemption, now: number): number {
  const remainingMs = Date.parse(redemption.expiresAt) - Date.parse(redemption.serverTime);
  const elapsedMs = Math.max(0, now - redemption.receivedAt);
  return Math.max(0, Math.ceil((remainingMs - elapsedMs) / 1000));
}

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
