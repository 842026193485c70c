import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestStore, type EnvironmentOptions } from '../../test/environment';
import { buildContribution } from '../../test/factories/contributions';
import { buildId } from '../../test/factories/ids';
import { buildPage } from '../../test/factories/pages';
import { buildUser } from '../../test/factories/users';
import { createFakeApi } from '../../test/fakes/createFakeApi';
import { generatedApi } from '../api/generated/endpoints';
import { usePagedList } from './usePagedList';

const ROUTE = 'GET /me/contributions';

/** Serves one row for each of the descending `bagCounts`, two rows a page. */
function createPagedApi(bagCounts: number[]) {
  const api = createFakeApi();
  api.on(ROUTE, ({ query }) => {
    const remaining = bagCounts.filter((bags) => bags < Number(query.cursor ?? Infinity));
    const items = remaining.slice(0, 2).map((bags) => buildContribution({ bags }));
    return buildPage(items, remaining.length > 2 ? String(remaining[1]) : null);
  });
  return api;
}

async function renderList(options: EnvironmentOptions) {
  const { store } = await createTestStore(options);
  const { result } = await renderHookAsync(() => usePagedList('listMyContributions', {}), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.hasNextPage || result.current.isError).toBe(true));
  return {
    result,
    getBagCounts: () => result.current.items?.map(({ bags }) => bags),
    invalidateTag: (tag: 'campaigns' | 'contributions') =>
      act(async () => store.dispatch(generatedApi.util.invalidateTags([tag]))),
  };
}

test('the next page is appended', async () => {
  const { result, getBagCounts } = await renderList({ api: createPagedApi([5, 4, 3]) });

  await act(() => result.current.onLoadMore());

  expect(getBagCounts()).toEqual([5, 4, 3]);
  expect(result.current.hasNextPage).toBe(false);
});

test('an invalidation reloads every loaded page without a gap or a duplicate', async () => {
  const bagCounts = [5, 4, 3, 2, 1];
  const { result, getBagCounts, invalidateTag } = await renderList({
    api: createPagedApi(bagCounts),
  });
  await act(() => result.current.onLoadMore());

  bagCounts.unshift(6);
  await invalidateTag('contributions');

  await waitFor(() => expect(getBagCounts()).toEqual([6, 5, 4, 3]));
});

test("another feature's tag reloads nothing", async () => {
  const api = createPagedApi([5, 4, 3]);
  const { invalidateTag } = await renderList({ api });

  await invalidateTag('campaigns');

  expect(api.getRequests(ROUTE)).toHaveLength(1);
});

test('a failed next page keeps the loaded rows', async () => {
  const api = createPagedApi([5, 4, 3]);
  const { result, getBagCounts } = await renderList({ api });
  api.onNetworkError(ROUTE);

  await act(() => result.current.onLoadMore());

  expect(result.current.isError).toBe(true);
  expect(getBagCounts()).toEqual([5, 4]);
});

test.each([
  ['the same account has its first page', buildUser(), [5, 4]],
  ['another account has no rows', buildUser({ id: buildId(1) }), undefined],
])('after a restart without a connection %s', async (_name, user, expected) => {
  const api = createPagedApi([5, 4, 3]);
  await renderList({ api });
  api.onNetworkError(ROUTE);

  const { getBagCounts } = await renderList({ api, user });

  expect(getBagCounts()).toEqual(expected);
});
