import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CONSENT_VERSION } from '@/constants/consent';
import { useConfirm } from '@/hooks/useConfirm';
import { setHealthConsent } from '@/services/api/generated/sdk.gen';

import { useMe, useStoreMe } from './useMe';

interface HealthConsent {
  hasHealthConsent: boolean;
  /** Asks for the consent unless it is given, and resolves with whether it is given then. */
  requestHealthConsent: () => Promise<boolean>;
  changeHealthConsent: (isGranted: boolean) => Promise<void>;
}

export function useHealthConsent(): HealthConsent {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const storeMe = useStoreMe();
  const hasHealthConsent = Boolean(useMe().data?.healthConsentAt);

  async function changeHealthConsent(isGranted: boolean): Promise<void> {
    storeMe(await setHealthConsent({ body: { isGranted, consentVersion: CONSENT_VERSION } }));
    // The consent changes what many routes return, also those that no screen shows at the moment.
    await queryClient.invalidateQueries({ refetchType: 'all' });
  }

  async function requestHealthConsent(): Promise<boolean> {
    if (hasHealthConsent) return true;
    const isGranted = await confirm({
      title: t('account.healthConsent.title'),
      text: t('account.healthConsent.text'),
      confirmLabel: t('account.healthConsent.confirm'),
      cancelLabel: t('account.healthConsent.decline'),
    });
    if (isGranted) await changeHealthConsent(true);
    return isGranted;
  }

  return { hasHealthConsent, requestHealthConsent, changeHealthConsent };
}
