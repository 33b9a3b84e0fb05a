import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a crash with a screen that remounts the app from its stored state. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen safeEdges={['top', 'bottom']}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your drafts and messages are still on this phone."
          action={{ label: 'Back to start', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
