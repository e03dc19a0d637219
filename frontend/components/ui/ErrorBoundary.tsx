import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Confines a render error to one screen, which the user can retry or leave. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen header={<Header title="" />}>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
