import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldBinding } from '@/components/sheets/FieldFrame';
import { TextField } from '@/components/sheets/TextField';
import { LinkButton } from '@/components/ui/LinkButton';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';

interface Props<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  onResend: () => Promise<unknown>;
}

export function MailCodeField<Values extends FieldValues, Output>({
  onResend,
  ...binding
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const resendCode = useAction(async () => {
    await onResend();
    showToast(t('account.verification.codeSent'));
  });

  return (
    <View>
      <TextField
        {...binding}
        kind="mailCode"
        label={t('account.fields.code')}
        hint={t('account.fields.codeHint')}
      />
      <LinkButton
        icon="email-sync-outline"
        label={t('account.verification.resend')}
        onPress={resendCode.run}
      />
    </View>
  );
}
