import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppTheme } from '../../theme';
import { EmptyState } from './EmptyState';

function CrashMessage({ onReset }: { onReset(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="alert-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onReset }}
      />
    </ScrollView>
  );
}

/** Replaces `children` after a render error. A reset mounts them again with their initial state. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onReset={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
