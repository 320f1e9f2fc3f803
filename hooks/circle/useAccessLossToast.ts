import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfiles } from '@/hooks/profiles/useProfiles';
import { ToastContext } from '@/hooks/useToast';

/** Explains why a shared profile has disappeared from the app. Mount it once. */
export function useAccessLossToast(): void {
  const { t } = useTranslation();
  const setToast = use(ToastContext);
  const { data: profiles } = useProfiles();
  const previousProfilesRef = useRef(profiles);
  const showAccessLoss = useEffectEvent((name: string) =>
    setToast({ text: t('circle.membership.endedToast', { name }), isError: true }),
  );

  useEffect(() => {
    if (!profiles) return;
    const lostProfile = previousProfilesRef.current?.find(
      ({ id, role }) => role !== 'owner' && !profiles.some((profile) => profile.id === id),
    );
    if (lostProfile) showAccessLoss(lostProfile.displayName);
    previousProfilesRef.current = profiles;
  }, [profiles]);
}
