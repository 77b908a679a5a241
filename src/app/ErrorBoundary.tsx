import { Component, type ReactNode } from 'react';
import { Screen } from '../components/layout';
import { ErrorState } from '../components/shared';
import { t } from '../i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that remounts it from its initial route. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message={t('common.crash.message')}
          retryLabel={t('common.crash.action')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
