import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenState } from '@/components/ui/FullScreenState';

interface Props {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces a crashed screen with an apology. Restarting mounts `children` anew. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashState({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <FullScreenState
      icon="lifebuoy"
      title={t('privacy.crash.title')}
      text={t('privacy.crash.text')}
      action={{ label: t('privacy.crash.restart'), onPress: onRestart }}
    />
  );
}
