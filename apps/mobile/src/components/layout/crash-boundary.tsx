import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedScreen } from '@/components/ui';
import { reportCrash } from '@/stores/crash-reports';

interface CrashState {
  hasCrashed: boolean;
}

/** Draws the screens afresh after one has thrown. The cart and the outbox live outside them. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRecover={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRecover }: { onRecover: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FailedScreen
      icon="construct-outline"
      tone="warn"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.recover'), icon: 'refresh', onPress: onRecover }}
    />
  );
}
