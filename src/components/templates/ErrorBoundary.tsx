import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../atoms/Button';
import {EmptyState} from '../molecules/EmptyState';
import {MessageLayout} from './MessageLayout';

export class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    return this.state.hasError ? (
      <RenderErrorMessage onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

function RenderErrorMessage({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <MessageLayout>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </MessageLayout>
  );
}
