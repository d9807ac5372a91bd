import { Component, type PropsWithChildren } from 'react';

import { ErrorState, Screen } from '@/components/ui';
import { t } from '@/constants/text';

/** Without a boundary, a render error closes a release build. Retrying mounts `children` afresh. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen kind="standalone" title={t('common.appName')}>
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
