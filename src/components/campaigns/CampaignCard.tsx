import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';

import type { CampaignRead } from '../../api/generated/endpoints';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatDistance } from '../../utils/formatDistance';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

interface CampaignCardProps {
  campaign: CampaignRead;
  /** 0 inside the campaign's bounds. Null when the position is unknown. */
  distanceM: number | null;
  isCurrent: boolean;
  isJoining: boolean;
  disabled: boolean;
  onJoin: () => unknown;
}

function describeDistance(distanceM: number | null): string | null {
  if (distanceM === null) return null;
  return distanceM === 0 ? 'In your area' : `${formatDistance(distanceM)} away`;
}

export function CampaignCard({
  campaign,
  distanceM,
  isCurrent,
  isJoining,
  disabled,
  onJoin,
}: CampaignCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasEnded = campaign.status === 'ended';

  function renderAction(): ReactElement {
    if (hasEnded) return <Badge label="Ended" tone="neutral" />;
    if (isCurrent) return <Badge label="Joined" icon={Check} />;
    return (
      <Button
        label="Join"
        aria-label={`Join ${campaign.name}`}
        size="small"
        loading={isJoining}
        disabled={disabled}
        onPress={onJoin}
      />
    );
  }

  return (
    <Card>
      <Stack gap="sm">
        <ListRow
          icon={MapPinned}
          tone={hasEnded ? 'neutral' : 'contribution'}
          title={campaign.name}
          titleLines={3}
          subtitle={describeDistance(distanceM)}
          action={!isLargeText && <Stack>{renderAction()}</Stack>}
        />
        {campaign.description ? <AppText color="muted">{campaign.description}</AppText> : null}
        {campaign.rewardsEnabled && !hasEnded && (
          <Row>
            <Badge label="Local rewards" tone="points" icon={Gift} />
          </Row>
        )}
        {isLargeText && renderAction()}
      </Stack>
    </Card>
  );
}
