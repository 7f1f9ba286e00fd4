import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './States';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Adds a Back button to the error message. */
  onBack?: () => void;
}

/** Shows a message with Retry in place of children that threw while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    const { children, onBack } = this.props;
    return this.state.hasError ? (
      <RenderErrorMessage onRetry={() => this.setState({ hasError: false })} onBack={onBack} />
    ) : (
      children
    );
  }
}

function RenderErrorMessage({
  onRetry,
  onBack,
}: {
  onRetry: () => void;
  onBack?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.screenFailed')}
        message={t('errors.unexpected')}>
        <Button label={t('actions.retry')} onPress={onRetry} />
        {onBack && <Button variant="outline" label={t('actions.back')} onPress={onBack} />}
      </EmptyState>
    </View>
  );
}
