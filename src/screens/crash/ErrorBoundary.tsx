import { Component, type ErrorInfo, type ReactNode } from 'react';

import { CrashScreen } from '@/src/screens/crash/CrashScreen/CrashScreen';

interface ErrorBoundaryProps {
  logError: (operation: string, error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces children that throw while rendering with the Crash screen, which can remount them. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown, { componentStack }: ErrorInfo): void {
    const [topFrame] = (componentStack ?? '').trim().split('\n');
    this.props.logError('renderScreen', `${String(error)} ${topFrame}`);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
