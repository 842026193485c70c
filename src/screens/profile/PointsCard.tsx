import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AnimatedNumber } from '../../components/common/AnimatedNumber';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/formatNumber';

export function PointsCard({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const navigation = useAppNavigation();
  const { points } = useCurrentUser();

  return (
    <Card
      variant="inverse"
      aria-label={`${formatCount(points, 'point')} to spend`}
      style={style}
      onPress={() => navigation.navigate('Rewards')}
    >
      <AnimatedNumber
        value={points}
        variant="heading"
        color="onInverse"
        numberOfLines={1}
        adjustsFontSizeToFit
      />
      <Row gap="none">
        <AppText variant="caption" color="onInverse" style={styles.caption}>
          Points to spend
        </AppText>
        <Icon icon={ChevronRight} size={16} color="onInverse" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
