import type { AreaKind } from '../../api/generated/endpoints';

export const AREA_NOUNS: Record<AreaKind, string> = {
  neighborhood: 'neighborhood',
  zip: 'ZIP code',
  borough: 'borough',
};
