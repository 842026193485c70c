import type { ReactElement, ReactNode } from 'react';

import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Stack } from '../../components/common/Stack';
import type { HistoryKind } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryRow } from './HistoryRow';
import { HISTORY_OPTIONS, type HistoryList } from './useHistory';

export const HISTORY_ROW_COUNT = 3;

interface HistorySectionProps {
  kind: HistoryKind;
  history: HistoryList;
  onKindChange: (kind: HistoryKind) => void;
}

export function HistorySection({ kind, history, onKindChange }: HistorySectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { items, isError } = history;

  function renderContent(): ReactNode {
    if (!items) return !isError && <SkeletonRows rowCount={HISTORY_ROW_COUNT} />;
    if (items.length === 0) return <HistoryEmptyState kind={kind} card />;
    return (
      <Stack gap="xs">
        {items.slice(0, HISTORY_ROW_COUNT).map((entry) => (
          <HistoryRow key={entry.value.id} entry={entry} />
        ))}
      </Stack>
    );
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
        onChange={onKindChange}
      />
      {renderContent()}
    </>
  );
}
