import type { ReactElement } from 'react';

import type { PartnerRead } from '../../api/generated/endpoints';
import { sizes } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { ListRow } from '../common/ListRow';
import { DirectionsButton } from '../location/DirectionsButton';
import { PARTNER_CATEGORIES } from './partnerCategories';

interface PartnerRowProps {
  partner: PartnerRead;
  distanceM?: number | null;
}

export function PartnerRow({ partner, distanceM = null }: PartnerRowProps): ReactElement {
  return (
    <ListRow
      {...PARTNER_CATEGORIES[partner.category]}
      title={partner.name}
      subtitle={joinDetails([partner.address, distanceM !== null && formatDistance(distanceM)])}
      action={<DirectionsButton destination={partner} size={sizes.touchTarget} />}
    />
  );
}
