import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  title: string;
  text: string;
  group?: 'advice';
}

/** A search without a result leads to the help lines. */
export function NoMatchState({ title, text, group }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="magnify"
      title={title}
      text={text}
      action={{
        label: t(group ? 'guidance.help.adviceTitle' : 'guidance.help.title'),
        icon: 'phone-outline',
        variant: 'tonal',
        onPress: () => navigation.navigate('Help', { group }),
      }}
    />
  );
}
