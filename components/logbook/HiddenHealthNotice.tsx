import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useAction } from '@/hooks/useAction';
import type { Profile } from '@/lib/profiles/profile';

/** Says which missing consent hides the health entries. Renders nothing while they are visible. */
export function HiddenHealthNotice({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { hasHealthConsent, requestHealthConsent } = useHealthConsent();
  const consenting = useAction(requestHealthConsent);

  if (profile.role !== 'owner' && !profile.ownerHasHealthConsent) {
    return <Note icon="eye-off-outline" text={t('common.errors.owner_health_consent_required')} />;
  }
  if (hasHealthConsent) return null;
  return (
    <Notice
      icon="eye-off-outline"
      tint="neutral"
      text={t('logbook.healthHidden')}
      action={{ label: t('logbook.showHealth'), onPress: consenting.run }}
    />
  );
}
