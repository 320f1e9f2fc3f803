import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useExternalLinks } from '@/hooks/useExternalLinks';

/** Part of the app rather than of the content, so that it works before anything has loaded. */
const EMERGENCY_NUMBER = '112';

export function EmergencyCard() {
  const { t } = useTranslation();
  const { callPhoneNumber } = useExternalLinks();
  return (
    <Card>
      <Text role="heading" variant="headline">
        {t('guidance.help.emergencyTitle')}
      </Text>
      <Text color="onSurfaceVariant">{t('guidance.help.emergencyText')}</Text>
      <Button
        variant="danger"
        icon="phone"
        label={t('guidance.help.callEmergency', { phoneNumber: EMERGENCY_NUMBER })}
        onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
      />
    </Card>
  );
}
