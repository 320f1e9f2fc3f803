import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmailChangeSheet } from '@/components/account/EmailChangeSheet';
import { MailCodeField } from '@/components/account/MailCodeField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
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
      <Card isCompact style={styles.address}>
        <Text variant="row">{email}</Text>
        <LinkButton
          icon="pencil-outline"
          label={t('account.verification.correctAddress')}
          onPress={() => setIsCorrecting(true)}
        />
      </Card>
      <MailCodeField control={form.control} name="code" onResend={resendCode} />
      {isCorrecting && <EmailChangeSheet onClose={() => setIsCorrecting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { paddingTop: spacing.lg },
});
