import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { EventRead, EventRecap } from '../../api/generated/endpoints';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatWallClockDate } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatCompactNumber, formatNumber, pluralizeNoun } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { buildFigure, FigureRow } from '../common/FigureRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Sparkle, TrashBag } from '../illustrations/shapes';

/** With more characters than this, the two figures need the card's whole width. */
const MAX_ILLUSTRATED_FIGURE_LENGTH = 6;

function BagsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={80} height={76}>
        <TrashBag x={30} y={74} scale={1.1} fill={colors.accent} />
        <TrashBag x={60} y={76} scale={0.72} fill={colors.onInverseMuted} />
        <Sparkle x={67} y={13} scale={1.1} fill={colors.gold} />
      </Svg>
    </View>
  );
}

function HeadlineFigure({ value, noun }: { value: number; noun: string }): ReactElement {
  const label = pluralizeNoun(value, noun);
  return (
    <Stack accessible role="group" aria-label={`${formatNumber(value)} ${label}`} gap="none">
      <AppText variant="display" color="onInverse">
        {formatCompactNumber(value)}
      </AppText>
      <AppText color="onInverseMuted">{label}</AppText>
    </Stack>
  );
}

export function RecapSummary({
  event,
  recap,
}: {
  event: EventRead;
  recap: EventRecap;
}): ReactElement {
  const figureLength = [recap.bags, recap.pounds].map(formatCompactNumber).join('').length;
  const hasIllustration = !useIsLargeText() && figureLength <= MAX_ILLUSTRATED_FIGURE_LENGTH;

  return (
    <>
      <Card variant="inverse">
        <Stack>
          <Stack gap="none">
            <AppText role="heading" variant="heading" color="onInverse">
              {event.title}
            </AppText>
            <AppText variant="caption" color="onInverseMuted">
              {joinDetails([formatWallClockDate(event.startsAt, 'MMM d, yyyy'), event.groupName])}
            </AppText>
          </Stack>
          <Row gap="xxxl" wrap>
            <HeadlineFigure value={recap.bags} noun="bag" />
            {recap.pounds > 0 && <HeadlineFigure value={recap.pounds} noun="pound" />}
          </Row>
        </Stack>
        {hasIllustration && <BagsIllustration />}
      </Card>
      <FigureRow
        figures={[
          buildFigure(recap.volunteerHours, 'volunteer hour'),
          buildFigure(recap.contributionCount, 'cleanup'),
          buildFigure(recap.points, 'point'),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', right: spacing.lg, bottom: spacing.xl },
});
