import type * as z from 'zod';

import type { zLiveMessage } from '../api/generated/zod';
import { createEmitter } from '../platform/createEmitter';

export type LiveMessage = z.infer<typeof zLiveMessage>;

export const liveMessages = createEmitter<LiveMessage>();
