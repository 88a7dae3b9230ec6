import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crash during rendering with a way to start again. React logs the error itself. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="Your orders and messages are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
