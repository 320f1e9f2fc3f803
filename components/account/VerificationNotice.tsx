import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/account/useMe';

/** Shows the unverified address, so that a typing error is noticed. */
export function VerificationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useMe();
  if (!user || user.emailVerifiedAt) return null;
  return (
    <Notice
      icon="email-outline"
      title={t('account.verification.prompt')}
      text={t('account.verification.promptText', { email: user.email })}
      action={{
        label: t('account.verification.enterCode'),
        onPress: () => navigation.navigate('VerifyEmail'),
      }}
    />
  );
}
