import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Figure, FigureRow } from '../../components/common/FigureRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Stack } from '../../components/common/Stack';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';
import { formatNumber, pluralizeNoun } from '../../utils/formatNumber';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryRow } from './HistoryRow';
import { HISTORY_OPTIONS, useHistory } from './useHistory';

function buildTotalFigure(total: number, noun: string): Figure {
  return { value: formatNumber(total), label: `${pluralizeNoun(total, noun)} in all` };
}

export function HistoryScreen({ navigation, route }: RootScreenProps<'History'>): ReactElement {
  const kind = route.params?.kind ?? 'cleanups';
  const list = useHistory(kind);
  const { totalBags, totalPounds } = useCurrentUser();
  const figures = [buildTotalFigure(totalBags, 'bag'), buildTotalFigure(totalPounds, 'pound')];
  const showsTotals = kind === 'cleanups' && totalBags + totalPounds > 0;

  return (
    <Screen title="History" onBack={navigation.goBack} scroll={false}>
      <Stack style={styles.controls}>
        <SegmentedControl
          aria-label="History"
          options={HISTORY_OPTIONS}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
      </Stack>
      <PagedList
        key={kind}
        {...list}
        errorTitle={`Couldn't load your ${kind}`}
        keyExtractor={(entry) => entry.value.id}
        getItemType={(entry) => entry.type}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        header={showsTotals && <FigureRow figures={figures} />}
        empty={<HistoryEmptyState kind={kind} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
