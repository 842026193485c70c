import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import type { HistoryKind } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface HistoryEmptyStateProps {
  kind: HistoryKind;
  card?: boolean;
}

export function HistoryEmptyState({ kind, card }: HistoryEmptyStateProps): ReactElement {
  const navigation = useAppNavigation();
  const hasCampaignEnded = useActiveCampaign().status === 'ended';
  const propsByKind: Record<HistoryKind, ComponentProps<typeof EmptyState>> = {
    cleanups: {
      title: 'No cleanups yet',
      message: 'One bag is enough to get started.',
      actionLabel: 'Log a cleanup',
      onAction: () => navigation.navigate('LogCleanup'),
    },
    reports: {
      illustration: 'search',
      title: 'No reports yet',
      message: "See a pile you can't clear? Report it for a neighbor to claim.",
      actionLabel: 'Report trash',
      onAction: () => navigation.navigate('ReportTrash'),
    },
    events: {
      illustration: 'events',
      title: 'No events yet',
      message: 'Events you sign up for show here, with your volunteer hours.',
      actionLabel: 'Find an event',
      onAction: () => navigation.popTo('Tabs', { screen: 'Events' }),
    },
  };
  const { onAction, ...contentProps } = propsByKind[kind];

  return (
    <EmptyState {...contentProps} card={card} onAction={hasCampaignEnded ? undefined : onAction} />
  );
}
