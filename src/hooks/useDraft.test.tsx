import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { z } from 'zod';

import { createTestStore } from '../../test/environment';
import { useDraft } from './useDraft';

const DRAFT_OPTIONS = {
  definition: { key: 'draft', version: 1, schema: z.object({ bags: z.number() }) },
  createValues: () => ({ bags: 0 }),
  hasInput: ({ bags }: { bags: number }) => bags > 0,
};

async function renderStackedForms() {
  const { store } = await createTestStore();
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store}>{children}</Provider>
  );
  const lowerForm = renderHook(() => useDraft(DRAFT_OPTIONS), { wrapper });
  act(() => lowerForm.result.current.updateValues({ bags: 3 }));
  const upperForm = renderHook(() => useDraft(DRAFT_OPTIONS), { wrapper });
  return { lowerForm, upperForm };
}

test('a restored draft keeps its item id', async () => {
  const { lowerForm, upperForm } = await renderStackedForms();

  expect(upperForm.result.current.itemId).toBe(lowerForm.result.current.itemId);
});

test('a form is emptied and gets a new item id when a second form saves its draft', async () => {
  const { lowerForm, upperForm } = await renderStackedForms();

  act(() => upperForm.result.current.closeDraft());

  expect(lowerForm.result.current.values).toEqual({ bags: 0 });
  expect(lowerForm.result.current.itemId).not.toBe(upperForm.result.current.itemId);
});
