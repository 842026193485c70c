import type { ReactElement } from 'react';

import { useGetStatsQuery } from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { buildFigure, FigureRow } from '../../components/common/FigureRow';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StatsSkeleton } from './StatsSkeleton';
import { WeeklyChartCard } from './WeeklyChartCard';

/** The figures and weekly chart of an area or, without `areaId`, of the campaign. */
export function ScopeTotals({ areaId }: { areaId: string | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const {
    currentData: stats,
    isError,
    refetch,
  } = useGetStatsQuery({ campaignId: campaign.id, areaId });
  const isEnded = campaign.status === 'ended';

  if (!stats) {
    return isError ? (
      <ErrorState card title="Couldn't load the totals" onRetry={refetch} />
    ) : (
      <StatsSkeleton />
    );
  }
  return (
    <>
      <FigureRow
        plain
        figures={[
          buildFigure(stats.bags, 'bag'),
          buildFigure(stats.pounds, 'pound'),
          buildFigure(stats.contributions, 'cleanup'),
          buildFigure(stats.participants, 'person', 'people'),
        ]}
      />
      {stats.contributions > 0 ? (
        <WeeklyChartCard weeks={Object.values(stats.weekly)} isLastWeekCurrent={!isEnded} />
      ) : (
        <EmptyState
          card
          title="No cleanups here yet"
          message={isEnded ? 'This campaign has ended.' : 'One bag starts the chart.'}
          actionLabel="Log a cleanup"
          onAction={isEnded ? undefined : () => navigation.navigate('LogCleanup')}
        />
      )}
    </>
  );
}
