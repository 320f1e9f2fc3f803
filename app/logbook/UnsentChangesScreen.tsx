import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { RefusedMutationCard } from '@/components/sync/RefusedMutationCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRefusedMutations, useResendMutations } from '@/hooks/sync/useRefusedMutations';

export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>) {
  const { t } = useTranslation();
  const mutations = useRefusedMutations();
  const resending = useResendMutations();

  return (
    <Screen
      title={t('logbook.unsent.title')}
      footer={
        resending && (
          <Button
            label={t('logbook.unsent.resend')}
            isLoading={resending.isPending}
            onPress={resending.run}
          />
        )
      }
    >
      {mutations.length > 0 ? (
        <Text color="onSurfaceVariant">{t('logbook.unsent.text')}</Text>
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          title={t('logbook.unsent.emptyTitle')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      {mutations.map((mutation) => (
        <RefusedMutationCard key={mutation.mutationId} mutation={mutation} />
      ))}
    </Screen>
  );
}
