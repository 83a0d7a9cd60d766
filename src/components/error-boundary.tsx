import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { StateView } from './state-view';
import { Button } from './ui';

/** Shows a recovery screen after a render error. The stores, and so the queue, are untouched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StateView icon="exclamation-thick" title={t('states.crashTitle')} message={t('states.crashMessage')}>
        <Button icon="refresh" label={t('states.restart')} onPress={onRestart} />
      </StateView>
    </View>
  );
}
