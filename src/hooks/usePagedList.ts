import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useGetPagesInfiniteQuery, type Page } from '../api/pagedApi';
import {
  getQueryEndpoint,
  type QueryArgs,
  type QueryName,
  type QueryResult,
} from '../api/queryEndpoints';
import { useAppSelector } from '../store/hooks';

type PagedQueryName = {
  [Name in QueryName]: QueryResult<Name> extends Page ? Name : never;
}[QueryName];

type PageOf<Name extends PagedQueryName> = Extract<QueryResult<Name>, Page>;

export interface PagedListState<ListPage extends Page> {
  /** Undefined until the first page has loaded. */
  items: ListPage['items'] | undefined;
  /** For the fields that a response has beside `items`. */
  firstPage: ListPage | undefined;
  error: unknown;
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  onLoadMore: () => Promise<unknown>;
  onRefresh: () => Promise<unknown>;
}

/** Loads a cursor-paged endpoint. The result can be spread into `PagedList`. */
export function usePagedList<Name extends PagedQueryName>(
  endpointName: Name,
  args: Omit<QueryArgs<Name>, 'cursor'> | SkipToken,
  options: { pollingInterval?: number } = {},
): PagedListState<PageOf<Name>> {
  const query = useGetPagesInfiniteQuery(args === skipToken ? skipToken : { endpointName, args }, {
    ...options,
    skipPollingIfUnfocused: true,
  });
  // After a restart only the wrapped endpoint's first page is in the cache.
  const cachedFirstPage = useAppSelector(
    (state) => getQueryEndpoint(endpointName).select(args)(state).data,
  );

  const loadedPages = query.currentData?.pages;
  const fallbackPage = loadedPages ? undefined : cachedFirstPage;
  const { items, firstPage } = useMemo(() => {
    const pages = fallbackPage ? [fallbackPage as Page] : loadedPages?.map(({ page }) => page);
    return { items: pages?.flatMap((page) => page.items), firstPage: pages?.[0] };
  }, [loadedPages, fallbackPage]);

  return {
    items: items as PageOf<Name>['items'] | undefined,
    firstPage: firstPage as PageOf<Name> | undefined,
    error: query.error,
    isError: query.isError,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    onLoadMore: query.fetchNextPage,
    onRefresh: async () => (query.isUninitialized ? undefined : query.refetch()),
  };
}
