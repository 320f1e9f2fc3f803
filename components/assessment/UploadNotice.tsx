import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import type { DraftUpload } from '@/hooks/assessment/useDraftUpload';
import { useAction } from '@/hooks/useAction';
import { useErrorText } from '@/hooks/useErrorText';

/** Says why finished answers are only on the phone. Renders nothing otherwise. */
export function UploadNotice({ upload }: { upload: DraftUpload }) {
  const { t } = useTranslation();
  const consentRequest = useAction(useHealthConsent().requestHealthConsent);
  const { getErrorText } = useErrorText();

  if (upload.isConsentMissing) {
    return (
      <Notice
        icon="cellphone-lock"
        tint="primary"
        title={t('assessment.saving.consentTitle')}
        text={t('assessment.saving.consentText')}
        action={{ label: t('assessment.saving.consentAction'), onPress: consentRequest.run }}
      />
    );
  }
  if (!upload.error) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('assessment.saving.failedTitle')}
      text={t('assessment.saving.failedText', { cause: getErrorText(upload.error) })}
      action={{ label: t('common.retry'), onPress: upload.upload }}
    />
  );
}
