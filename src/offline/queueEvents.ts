import type { ContributionRead } from '../api/generated/endpoints';
import { createEmitter } from '../platform/createEmitter';
import type { QueueItem } from './queueItem';

type QueueEvent =
  | { type: 'acknowledged'; item: QueueItem; contribution: ContributionRead | null }
  | { type: 'refused'; item: QueueItem; refusalCode: string };

export const queueEvents = createEmitter<QueueEvent>();
