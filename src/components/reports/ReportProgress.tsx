import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportStatus } from '../../api/generated/endpoints';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

const STEP_LABELS = ['Reported', 'Claimed', 'Cleaned'];

const PROGRESS: Record<ReportStatus, { stepCount: number; tone: Tone }> = {
  open: { stepCount: 1, tone: 'report' },
  claimed: { stepCount: 2, tone: 'report' },
  cleaned: { stepCount: 3, tone: 'contribution' },
  expired: { stepCount: 1, tone: 'neutral' },
  hidden: { stepCount: 1, tone: 'neutral' },
};

export function ReportProgress({ status }: { status: ReportStatus }): ReactElement {
  const { scheme, tones } = useTheme();
  const { stepCount, tone } = PROGRESS[status];
  const reachedColor = scheme === 'dark' ? tones[tone].text : tones[tone].solid;

  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${STEP_LABELS[stepCount - 1]}, step ${stepCount} of ${STEP_LABELS.length}`}
    >
      {STEP_LABELS.map((label, index) => {
        const isReached = index < stepCount;
        const backgroundColor = isReached ? reachedColor : tones.neutral.solid;
        return (
          <Stack key={label} grow gap="xs">
            <View style={[styles.bar, !isReached && styles.unreachedBar, { backgroundColor }]} />
            <AppText
              variant="caption"
              color={isReached ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </AppText>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radii.full },
  unreachedBar: { opacity: 0.5 },
});
