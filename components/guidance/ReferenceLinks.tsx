import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';

export function ReferenceLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <List>
      <ListRow
        icon="book-alphabet"
        title={t('guidance.glossary.title')}
        subtitle={t('guidance.glossary.description')}
        onPress={() => navigation.navigate('Glossary')}
      />
      <ListRow
        icon="phone-outline"
        tint="error"
        title={t('guidance.help.title')}
        subtitle={t('guidance.help.description')}
        onPress={() => navigation.navigate('Help')}
      />
    </List>
  );
}
