import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <View style={styles.content}>
          <ErrorState
            icon={TriangleAlert}
            title="Something went wrong"
            message="Everything you saved is safe."
            onRetry={() => this.setState({ hasError: false })}
          />
        </View>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
