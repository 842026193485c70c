import * as z from 'zod';

import type { GroupRead, GroupUpdate } from '../../api/generated/endpoints';
import { zGroupUpdate } from '../../api/generated/zod';

const { name, type, description, requiresApproval } = zGroupUpdate.shape;
const descriptionText = description.unwrap().unwrap();

export const MAX_NAME_LENGTH = name.maxLength ?? undefined;
export const MAX_DESCRIPTION_LENGTH = descriptionText.maxLength ?? undefined;

export const groupFormSchema = z.object({
  name: z.string().trim().min(1, 'Give your group a name.').pipe(name),
  type,
  homeArea: z.object({ id: z.string(), name: z.string() }, 'Choose where your group is based.'),
  description: z.string().trim().pipe(descriptionText),
  requiresApproval,
});

export type GroupFormValues = z.infer<typeof groupFormSchema>;

export function getInitialValues(group: GroupRead | undefined): Partial<GroupFormValues> {
  return group
    ? groupFormSchema.parse(group)
    : { name: '', type: 'block', homeArea: undefined, description: '', requiresApproval: false };
}

export function buildGroupUpdate({ homeArea, ...values }: GroupFormValues): GroupUpdate {
  return { ...values, homeAreaId: homeArea.id };
}
