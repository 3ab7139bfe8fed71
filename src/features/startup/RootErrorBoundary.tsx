import { Component, type PropsWithChildren } from 'react';
import type { Logger } from '../../services/Logger';
import { CrashScreen } from './CrashScreen';
import { ScreenProviders } from './ScreenProviders';

export class RootErrorBoundary extends Component<PropsWithChildren<{ logger: Logger }>> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logError('A component threw during rendering', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenProviders>
        <CrashScreen />
      </ScreenProviders>
    );
  }
}
