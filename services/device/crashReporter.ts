import * as Sentry from '@sentry/react-native';

import { rebuildCrashEvent } from './crashEvent';
import type { CrashReporter } from './types';

export function createCrashReporter({ dsn, release }: { dsn?: string; release: string }): CrashReporter {
  let isReportingEnabled = false;
  let isInitialized = false;

  function initializeSentry(): void {
    Sentry.init({
      dsn,
      release,
      // The native SDK caches events on disk, and its own events bypass beforeSend.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      // Without the RewriteFrames integration: it gives every frame the bundle's name, which defeats the allowlist.
      defaultIntegrations: [Sentry.reactNativeErrorHandlersIntegration(), Sentry.dedupeIntegration()],
      // The global error handlers cannot be removed, so an opt-out takes effect here.
      beforeSend: (event) => (isReportingEnabled ? rebuildCrashEvent(event) : null),
    });
    isInitialized = true;
  }

  return {
    isAvailable: Boolean(dsn),
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled && Boolean(dsn);
      if (isReportingEnabled && !isInitialized) initializeSentry();
    },
    reportError(error) {
      if (isReportingEnabled) Sentry.captureException(error);
    },
  };
}
