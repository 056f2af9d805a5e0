import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { reportError } from '@/lib/crash-reports';
import { router } from '@/lib/navigation';
import { rememberIntendedScreen } from '@/lib/session/intended-screen';
import { t } from '@shared/i18n';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScrollView role="main" className="bg-page" contentContainerClassName="grow px-gutter">
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed.title')}
        detail={t('common.crashed.hint')}
        action={{ label: t('common.notFound.home'), onPress: () => router.replace('/') }}
      >
        <Button variant="ghost" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** Wraps each screen of the root stack, so that navigation outlives a screen that throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    reportError(error);
    // Or the way back would lead to the linked screen that just threw.
    rememberIntendedScreen(undefined);
  }

  // In a browser the usual cause is a screen's script that did not download, which only a reload asks for again.
  retry = (): void => (Platform.OS === 'web' ? location.reload() : this.setState({ crashed: false }));

  render(): ReactNode {
    return this.state.crashed ? <CrashScreen onRetry={this.retry} /> : this.props.children;
  }
}
