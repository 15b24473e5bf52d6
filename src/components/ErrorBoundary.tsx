import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { useTheme } from '@/theme';

import { ErrorState } from './ErrorState';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ErrorState
        title={t('components.crash.title')}
        message={t('components.crash.message')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
