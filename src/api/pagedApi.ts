import type { ApiError } from './apiError';
import { addTagTypes, generatedApi } from './generated/endpoints';
import { getQueryEndpoint, type QueryName } from './queryEndpoints';

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedListRequest {
  endpointName: QueryName;
  args: object;
}

interface TaggedPage {
  page: Page;
  tags: (typeof addTagTypes)[number][];
}

type ApiState = Parameters<typeof generatedApi.util.selectInvalidatedBy>[0];

function getProvidedTags(state: ApiState, endpointName: QueryName): TaggedPage['tags'] {
  return addTagTypes.filter((tag) =>
    generatedApi.util
      .selectInvalidatedBy(state, [tag])
      .some((entry) => entry.endpointName === endpointName),
  );
}

/**
 * The generator writes no infinite queries, so this one wraps any cursor-paged query and takes over
 * its tags. An invalidation refetches the loaded pages in order, each with a fresh cursor.
 */
export const { useGetPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getPages: build.infiniteQuery<TaggedPage, PagedListRequest, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ page }) => page.nextCursor,
      },
      async queryFn({ queryArg: { endpointName, args }, pageParam }, { dispatch, getState }) {
        const { data, error } = await dispatch(
          getQueryEndpoint(endpointName).initiate(
            { ...args, cursor: pageParam ?? undefined },
            { forceRefetch: true, subscribe: false },
          ),
        );
        if (error || !data) return { error: error as ApiError };
        const tags = getProvidedTags(getState() as ApiState, endpointName);
        return { data: { page: data as Page, tags } };
      },
      // A failed list does not know its tags, so any invalidation retries it.
      providesTags: (result) => result?.pages[0]?.tags ?? addTagTypes,
    }),
  }),
});
