import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AreaKind, RankedArea } from '../../api/generated/endpoints';
import { AREA_NOUNS } from '../../components/areas/areaKinds';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { spacing } from '../../styles/tokens';
import { formatCount, formatNumber, formatRank } from '../../utils/formatNumber';
import { AreaMap } from './AreaMap';

/** Longer names use a smaller variant, so that compound names fit in two lines. */
const MAX_HEADING_LENGTH = 18;

interface AreaCardProps {
  kind: AreaKind;
  areas: RankedArea[];
  /** Undefined displays the whole campaign. */
  area: RankedArea | undefined;
  action: ReactNode;
}

function describeRank({ kind, areas, area }: AreaCardProps): string {
  const areaCount = formatCount(areas.length, AREA_NOUNS[kind]);
  if (area)
    return area.rank === null ? 'Not ranked yet' : `${formatRank(area.rank)} of ${areaCount}`;
  if (areas.length === 0) return 'The whole campaign';
  const rankedCount = areas.filter(({ rank }) => rank !== null).length;
  return `Cleanups in ${formatNumber(rankedCount)} of ${areaCount}`;
}

export function AreaCard(props: AreaCardProps): ReactElement {
  const { kind, areas, area, action } = props;
  const campaign = useActiveCampaign();
  const name = area?.name ?? campaign.name;

  return (
    <Card padded={false}>
      <AreaMap kind={kind} areas={areas} selectedAreaId={area?.id} />
      <Row wrap gap="sm" style={styles.caption}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
          >
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeRank(props)}
          </AppText>
        </View>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: '60%' },
});
