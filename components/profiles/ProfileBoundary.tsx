import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useProfile, useProfiles } from '@/hooks/profiles/useProfiles';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { Profile } from '@/lib/profiles/profile';

interface Props {
  profileId: string;
  children: (profile: Profile) => ReactNode;
}

/** Renders a screen for `profileId`, or says that the profile is gone, as after an old reminder. */
export function ProfileBoundary({ profileId, children }: Props) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const profiles = useProfiles();
  const profile = useProfile(profileId);

  if (profile) return children(profile);
  return (
    <Screen title={t('common.appName')}>
      <QueryBoundary query={profiles}>
        {() => (
          <EmptyState
            icon="account-question-outline"
            title={t('profiles.missing.title')}
            text={t('profiles.missing.text')}
            action={{ label: t('profiles.missing.action'), onPress: () => openTarget({ screen: 'Main' }) }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
