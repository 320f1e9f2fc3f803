import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { type ChecklistKey, useChecklistSummary } from '@/hooks/providers/useChecklist';

export function ChecklistCard({ showsCategory, ...key }: ChecklistKey & { showsCategory: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkedCount, questionCount, note } = useChecklistSummary(key);
  const { profile, providerId, category } = key;
  const title = t('providers.checklist.questions');

  return (
    <Card isCompact>
      <ListRow
        icon="clipboard-check-outline"
        tint="note"
        title={showsCategory ? `${title}: ${t(`providers.categories.${category}`)}` : title}
        subtitle={
          checkedCount > 0
            ? t('providers.checklist.progress', { checkedCount, questionCount })
            : t('providers.checklist.subtitle')
        }
        onPress={() =>
          navigation.navigate('ProviderChecklist', { profileId: profile.id, providerId, category })
        }
      >
        {note ? (
          <Text variant="secondary" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}
