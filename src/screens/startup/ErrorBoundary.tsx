import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StartupProblemScreen } from './StartupProblemScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error, and mounts `children` anew when the user restarts. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <StartupProblemScreen problem="unexpectedError" onAction={() => this.setState({ hasError: false })} />;
  }
}
