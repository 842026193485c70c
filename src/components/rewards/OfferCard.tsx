import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { getUnavailableReason, type NearbyOffer } from '../../utils/offers';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { PARTNER_CATEGORIES } from './partnerCategories';

interface OfferCardProps {
  offer: NearbyOffer;
  onSelect: (offer: NearbyOffer) => void;
}

export const OfferCard = memo(function OfferCard({
  offer,
  onSelect,
}: OfferCardProps): ReactElement {
  const isOnline = useIsOnline();
  const unavailableReason = getUnavailableReason(offer, useCurrentUser().points);
  const { title, partner, distanceM, stock, costPoints } = offer;
  const { icon, tone } = PARTNER_CATEGORIES[partner.category];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        tone={stock > 0 ? tone : 'neutral'}
        title={title}
        titleLines={3}
        subtitle={joinDetails([
          partner.name,
          distanceM !== null && formatDistance(distanceM),
          stock > 0 && `${formatNumber(stock)} left`,
        ])}
        trailing={null}
        onPress={() => onSelect(offer)}
      />
      <Row justify="space-between" wrap>
        <Badge icon={Sparkles} tone="points" label={formatCount(costPoints, 'point')} />
        <Button
          size="small"
          label={unavailableReason ?? 'Redeem'}
          aria-label={
            unavailableReason ? `Redeem ${title}: ${unavailableReason}` : `Redeem ${title}`
          }
          disabled={unavailableReason !== null || !isOnline}
          onPress={() => onSelect(offer)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  button: { paddingHorizontal: spacing.xl },
});
