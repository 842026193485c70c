import { type ReactElement, type ReactNode, useState } from 'react';

import { Notice } from '../../components/common/Notice';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Stack } from '../../components/common/Stack';
import type { HistoryKind } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryRow } from './HistoryRow';
import { HISTORY_OPTIONS, useHistory } from './useHistory';

const MAX_ROW_COUNT = 3;

export function HistorySection(): ReactElement {
  const navigation = useAppNavigation();
  const [kind, setKind] = useState<HistoryKind>('cleanups');
  const { items, isError, onRefresh } = useHistory(kind, { limit: MAX_ROW_COUNT });

  function renderContent(): ReactNode {
    if (!items) {
      if (!isError) return <SkeletonRows rowCount={MAX_ROW_COUNT} />;
      return (
        <Notice
          message={`Couldn't load your ${kind}.`}
          actionLabel="Try again"
          onAction={onRefresh}
        />
      );
    }
    if (items.length === 0) return <HistoryEmptyState kind={kind} card />;
    return items
      .slice(0, MAX_ROW_COUNT)
      .map((entry) => <HistoryRow key={entry.value.id} entry={entry} />);
  }

  return (
    <>
      <SectionHeader
        title="History"
        actionLabel={items?.length ? 'See all' : undefined}
        onAction={() => navigation.navigate('History', { kind })}
      />
      <SegmentedControl
        aria-label="History"
        options={HISTORY_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <Stack gap="xs">{renderContent()}</Stack>
    </>
  );
}
