import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RedemptionRead } from '../../api/generated/endpoints';
import type { Tone } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { formatDateTime } from '../../utils/formatTime';
import { formatCode } from '../../utils/redemptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { useAnnouncement } from '../common/useAnnouncement';
import { PARTNER_CATEGORIES } from './partnerCategories';

export interface OutcomeContent {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible justify="space-between" wrap>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="captionStrong">{value}</AppText>
    </Row>
  );
}

/** A code's status above its details, for both the owner and staff. */
export function RedemptionOutcome({
  redemption,
  icon,
  tone,
  title,
  message,
}: OutcomeContent & { redemption: RedemptionRead }): ReactElement {
  const { offerTitle, offerDescription, partner, code, status, usedAt, expiresAt } = redemption;
  useAnnouncement(`${title}. ${message}`);

  return (
    <Stack gap="xxl" style={styles.container}>
      <Stack align="center" gap="sm">
        <IconTile icon={icon} tone={tone} size={88} round />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Stack>
      <Card style={styles.card}>
        <Stack gap="sm">
          <ListRow
            {...PARTNER_CATEGORIES[partner.category]}
            title={offerTitle}
            titleLines={6}
            subtitle={partner.name}
          />
          {offerDescription ? <AppText variant="caption">{offerDescription}</AppText> : null}
          <Divider />
          <DetailRow label="Code" value={formatCode(code)} />
          {usedAt ? <DetailRow label="Used" value={formatDateTime(usedAt)} /> : null}
          {status === 'expired' && <DetailRow label="Expired" value={formatDateTime(expiresAt)} />}
        </Stack>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  card: { paddingTop: spacing.sm },
});
