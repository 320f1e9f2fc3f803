import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/services/api/errors';

import { useErrorText } from './useErrorText';

export interface Toast {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

interface Toasts {
  showToast: (text: string, action?: Toast['action']) => void;
  /** Names the cause of `error`, and offers `retry` unless the server refused the call. */
  showError: (error: unknown, retry?: () => void) => void;
  hideToast: () => void;
}

export function useToast(): Toasts {
  const setToast = use(ToastContext);
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  return {
    showToast: (text, action) => setToast({ text, action }),
    showError: (error, retry) =>
      setToast({
        text: getErrorText(error),
        isError: true,
        action: retry && !isRefusal(error) ? { label: t('common.retry'), onPress: retry } : undefined,
      }),
    hideToast: () => setToast(null),
  };
}
