import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRefusedMutations } from '@/hooks/sync/useRefusedMutations';

/** Leads to the changes that the server refused. Renders nothing if there are none. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRefusedMutations().length;

  if (count === 0) return null;
  return (
    <Notice
      icon="cloud-alert-outline"
      title={t('logbook.unsent.title')}
      text={t('logbook.unsent.notice', { count })}
      action={{ label: t('logbook.unsent.open'), onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
