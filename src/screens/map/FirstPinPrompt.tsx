import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Stack } from '../../components/common/Stack';
import { MapPin } from '../../components/map/MapPin';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsLargeText } from '../../styles/useIsLargeText';

export function FirstPinPrompt({
  presenceSummary,
}: {
  presenceSummary: string | null;
}): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card variant="floating">
      <Stack>
        <Row>
          {!isLargeText && <MapPin kind="cleanup" />}
          <Stack grow gap="xs">
            <AppText role="heading" variant="subheading" style={!isLargeText && styles.title}>
              No activity yet — drop the first pin
            </AppText>
            {!isLargeText && (
              <AppText variant="caption" color="muted">
                {presenceSummary ?? 'One bag is enough to get started.'}
              </AppText>
            )}
          </Stack>
        </Row>
        <Button
          label="Log the first cleanup"
          size="small"
          onPress={() => navigation.navigate('LogCleanup')}
        />
      </Stack>
    </Card>
  );
}

// The width makes the title wrap after its dash.
const styles = StyleSheet.create({ title: { maxWidth: 175 } });
