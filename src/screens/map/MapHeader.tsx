import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AnimatedNumber } from '../../components/common/AnimatedNumber';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { formatCompactNumber, formatCount } from '../../utils/formatNumber';

const MAX_FONT_SCALE = 1.4;

/** Holds the balance while another screen covers the map, so that it counts up in view. */
function useVisibleBalance(): number {
  const { points } = useCurrentUser();
  const [balance, setBalance] = useState(points);
  if (useIsFocused() && balance !== points) setBalance(points);
  return balance;
}

/** The campaign pill and the points pill. */
export function MapHeader({ isLive }: { isLive: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const balance = useVisibleBalance();

  return (
    <Row gap="sm">
      <AppPressable
        aria-label={`${campaign.name}, switch campaign`}
        onPress={() => navigation.navigate('CampaignPicker')}
        style={[styles.pill, styles.fill]}
      >
        <View style={[styles.dot, isLive && styles.liveDot]} />
        <AppText
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.fill}
        >
          {campaign.name}
        </AppText>
        <Icon icon={ChevronDown} color="muted" />
      </AppPressable>
      <AppPressable
        aria-label={`${formatCount(balance, 'point')}, open rewards`}
        onPress={() => navigation.navigate('Rewards')}
        style={styles.pill}
      >
        <Icon icon={Sparkles} color="points" />
        <AnimatedNumber
          variant="subheading"
          value={balance}
          format={formatCompactNumber}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </AppPressable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
  fill: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.muted },
  liveDot: { backgroundColor: colors.live },
}));
