import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmailCorrectionSheet } from '@/components/account/EmailCorrectionSheet';
import { MailCodeField } from '@/components/account/MailCodeField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useResendVerificationCode, useVerificationForm } from '@/hooks/account/useAccountForms';
import { useMe } from '@/hooks/account/useMe';
import { useToast } from '@/hooks/useToast';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const email = useMe().data?.email ?? '';
  const resendCode = useResendVerificationCode();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const form = useVerificationForm(() => {
    showToast(t('account.verification.verified'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.verification.title')}
      footer={
        <Button
          label={t('account.verification.confirm')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Heading
        title={t('account.verification.heading')}
        description={t('account.verification.description')}
      />
      <Card isCompact>
        <ListRow
          icon="email-outline"
          tint="visit"
          title={email}
          subtitle={t('account.verification.correctAddress')}
          onPress={() => setIsCorrecting(true)}
        />
      </Card>
      <MailCodeField control={form.control} name="code" onResend={resendCode} />
      {isCorrecting && <EmailCorrectionSheet email={email} onClose={() => setIsCorrecting(false)} />}
    </Screen>
  );
}
