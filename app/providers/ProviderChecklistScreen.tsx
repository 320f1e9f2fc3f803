import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { ChecklistForm } from '@/components/providers/ChecklistForm';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { type ChecklistKey, useChecklist } from '@/hooks/providers/useChecklist';

export function ProviderChecklistScreen({ route }: ScreenProps<'ProviderChecklist'>) {
  const { profileId, providerId, category } = route.params;
  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => <ChecklistLoader checklistKey={{ profile, providerId, category }} />}
    </ProfileBoundary>
  );
}

function ChecklistLoader({ checklistKey }: { checklistKey: ChecklistKey }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useChecklist(checklistKey);
  if (data) return <ChecklistForm checklistKey={checklistKey} {...data} />;
  return (
    <Screen title={t('providers.checklist.title')}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton cardHeights={[72, 72, 72, 72]} rowCount={0} />
      )}
    </Screen>
  );
}
