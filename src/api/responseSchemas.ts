import type { ZodType } from 'zod';

import * as generatedSchemas from './generated/zod';

const schemasByName: Record<string, ZodType | undefined> = generatedSchemas;

/** Returns undefined for an endpoint whose response has no schema, such as a file download. */
export function getResponseSchema(endpointName: string): ZodType | undefined {
  return schemasByName[`${endpointName}ResponseSchema`];
}
