import {Component, type PropsWithChildren} from 'react';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

function CrashMessage({onRestart}: {onRestart(): void}) {
  const t = useAppTranslation('common');
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(): void;
}

/** Replaces `children` after a render error, until the user mounts them again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
