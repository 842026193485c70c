import type { ReactElement } from 'react';

import { CleanupPinCard } from '../../components/contributions/CleanupPinCard';
import { EventPinCard } from '../../components/events/EventPinCard';
import { ReportPinCard } from '../../components/reports/ReportPinCard';
import type { ItemReference } from './useOpenItemDetail';

interface PinCardProps {
  item: ItemReference;
  /** Called before a card opens another screen. */
  onNavigate: () => void;
}

export function PinCard({ item, onNavigate }: PinCardProps): ReactElement {
  switch (item.kind) {
    case 'cleanup':
      return <CleanupPinCard contributionId={item.id} onNavigate={onNavigate} />;
    case 'report':
      return <ReportPinCard reportId={item.id} onNavigate={onNavigate} />;
    case 'event':
      return <EventPinCard eventId={item.id} onNavigate={onNavigate} />;
  }
}
