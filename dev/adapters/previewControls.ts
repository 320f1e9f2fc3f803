import type { AppStatus, ScheduledReminder } from '@/services/device/types';

/** What a test or the browser console can inspect and trigger through `window.nahbeiPreview`. */
export interface PreviewControls {
  pendingReminders: ScheduledReminder[];
  openedUrls: string[];
  sharedTexts: string[];
  crashReports: unknown[];
  tapNotification(linkPath: string): void;
  setAppStatus(status: AppStatus): void;
  setFontScale(scale: number): void;
  setLanguage(language: 'de' | 'en'): Promise<unknown>;
}

declare global {
  interface Window {
    nahbeiPreview: PreviewControls;
  }
}

/** Reads a setting from the query string, or else from the localStorage key `preview/<name>`. */
export function readPreviewSetting(name: 'fontScale' | 'notificationPermission' | 'locationPermission') {
  return new URLSearchParams(window.location.search).get(name) ?? localStorage.getItem(`preview/${name}`);
}
