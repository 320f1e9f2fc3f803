import { useTranslation } from 'react-i18next';

import { useAdapters } from './useAdapters';
import { useToast } from './useToast';

interface ExternalLinks {
  openUrl: (url: string) => void;
  callPhoneNumber: (phoneNumber: string) => void;
}

/** Opens web pages, mails and calls. When the phone cannot, a toast shows the address or number. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { browser } = useAdapters();
  const { showToast } = useToast();
  const reportFailure = (target: string) => () => showToast(t('common.cannotOpen', { target }));
  return {
    openUrl: (url) => void browser.openUrl(url).catch(reportFailure(url.replace(/^mailto:/, ''))),
    callPhoneNumber: (phoneNumber) =>
      void browser.callPhoneNumber(phoneNumber).catch(reportFailure(phoneNumber)),
  };
}
