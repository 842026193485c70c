/**
 * The stored form of an unsent item. It is independent of the API's request types, so that an item
 * saved by one release opens in every later one.
 */
import * as z from 'zod';

import { routePointSchema } from '../recording/routeFilter';
import type { StoredFormat } from '../storage/storedValue';

const baseItemSchema = z.object({
  /** Also the id on the server, which makes a repeated request harmless. */
  id: z.string(),
  campaignId: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }),
  /** Local file names. */
  photos: z.array(z.string()),
  savedAt: z.string(),
  /** Orders the queue. `savedAt` cannot, because the device's clock can be changed. */
  sequence: z.number(),
  /** The error code that the item was refused with. Null while it is waiting to be sent. */
  refusalCode: z.string().nullable(),
});

const contributionItemSchema = baseItemSchema.extend({
  kind: z.literal('contribution'),
  bags: z.number(),
  pounds: z.number(),
  note: z.string(),
  groupId: z.string().nullable(),
  /** Set for a route, together with `distanceM`. */
  route: z.array(z.array(routePointSchema)).optional(),
  distanceM: z.number().optional(),
  /** Set for the cleanup of a report. */
  reportId: z.string().optional(),
  /** The element of `photos` that shows the report's trash before the cleanup. */
  beforePhoto: z.string().optional(),
});

export const reportSizeSchema = z.enum(['small', 'medium', 'large']);

const reportItemSchema = baseItemSchema.extend({
  kind: z.literal('report'),
  size: reportSizeSchema,
});

const queueItemSchema = z.discriminatedUnion('kind', [contributionItemSchema, reportItemSchema]);

export type ContributionItem = z.infer<typeof contributionItemSchema>;

export type ReportItem = z.infer<typeof reportItemSchema>;

export type QueueItem = z.infer<typeof queueItemSchema>;

/** What a form provides. The queue adds the other fields. */
export type QueueItemInput<Item = QueueItem> = Item extends QueueItem
  ? Omit<Item, 'savedAt' | 'sequence' | 'refusalCode'>
  : never;

export const QUEUE_ITEM_FORMAT: StoredFormat<QueueItem> = { version: 1, schema: queueItemSchema };
