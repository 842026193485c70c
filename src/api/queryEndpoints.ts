import type {
  ApiEndpointQuery,
  EndpointDefinitions,
  QueryDefinition,
} from '@reduxjs/toolkit/query';

import type { baseQuery } from './baseQuery';
import { generatedApi } from './generated/endpoints';

type Endpoints = typeof generatedApi.endpoints;

export type QueryName = {
  [Name in keyof Endpoints]: Endpoints[Name] extends { useQuery: unknown } ? Name : never;
}[keyof Endpoints];

export type QueryArgs<Name extends QueryName> = Endpoints[Name]['Types']['QueryArg'];

export type QueryResult<Name extends QueryName> = Endpoints[Name]['Types']['ResultType'];

type UntypedQueryEndpoint = ApiEndpointQuery<
  QueryDefinition<unknown, typeof baseQuery, never, unknown, 'api'>,
  EndpointDefinitions
>;

/** Looks a query up by name, for code that handles many queries alike. */
export function getQueryEndpoint(name: QueryName): UntypedQueryEndpoint {
  return generatedApi.endpoints[name] as unknown as UntypedQueryEndpoint;
}
