import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { CleanupPinCard } from '../../components/contributions/CleanupPinCard';
import { EventPinCard } from '../../components/events/EventPinCard';
import { type ItemReference, useOpenItemDetail } from './useOpenItemDetail';

interface PinCardProps {
  item: ItemReference;
  /** Called before a card opens another screen. */
  onNavigate: () => void;
}

export function PinCard({ item, onNavigate }: PinCardProps): ReactElement {
  const openItemDetail = useOpenItemDetail();
  switch (item.kind) {
    case 'cleanup':
      return <CleanupPinCard contributionId={item.id} onNavigate={onNavigate} />;
    case 'report':
      return <Button label="View report" onPress={() => openItemDetail(item)} />;
    case 'event':
      return <EventPinCard eventId={item.id} onNavigate={onNavigate} />;
  }
}
