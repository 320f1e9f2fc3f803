import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useMe } from '@/hooks/account/useMe';
import type { InviteRefusal } from '@/lib/circle/circle';

const ICONS: Record<InviteRefusal, IconName> = {
  invite_expired: 'clock-outline',
  invite_used: 'email-check-outline',
  invite_revoked: 'email-off-outline',
  invite_not_found: 'email-search-outline',
  invite_email_mismatch: 'email-alert-outline',
  invite_email_unverified: 'email-lock-outline',
  already_member: 'account-check-outline',
};

interface Props {
  refusal: InviteRefusal;
  maskedEmail?: string | null;
  /** Called when the user leaves to correct or verify their address, after which they can accept again. */
  onOpenVerification: () => void;
}

export function InviteRefusalState({ refusal, maskedEmail, onOpenVerification }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useMe();

  function openVerification() {
    onOpenVerification();
    navigation.navigate('VerifyEmail');
  }

  function getAction(): ButtonProps | undefined {
    if (refusal === 'invite_email_unverified')
      return { label: t('circle.received.verify'), onPress: openVerification };
    if (refusal !== 'invite_email_mismatch' || user?.emailVerifiedAt) return undefined;
    return { variant: 'tonal', label: t('account.verification.correctAddress'), onPress: openVerification };
  }

  return (
    <EmptyState
      icon={ICONS[refusal]}
      title={t(`circle.refusals.${refusal}.title`)}
      text={t(`circle.refusals.${refusal}.text`, { maskedEmail, email: user?.email })}
      action={getAction()}
    />
  );
}
