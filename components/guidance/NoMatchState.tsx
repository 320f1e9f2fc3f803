import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** A search without a result leads to the help lines. */
export function NoMatchState({ title, text }: { title: string; text: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="magnify"
      title={title}
      text={text}
      action={{
        label: t('guidance.help.title'),
        icon: 'phone-outline',
        variant: 'tonal',
        onPress: () => navigation.navigate('Help'),
      }}
    />
  );
}
