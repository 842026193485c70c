import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { Wordmark } from '../../components/illustrations/Wordmark';
import { useTheme } from '../../context/ThemeContext';

interface StartupScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Shown while the app waits for the account or the campaign, when the device has no copy. */
export function StartupScreen({ error, onRetry }: StartupScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen>
      <Stack align="center" style={styles.content}>
        <Wordmark />
        {error ? (
          <ErrorState
            title="Couldn't load your account"
            message={getErrorMessage(error)}
            onRetry={onRetry}
          />
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
