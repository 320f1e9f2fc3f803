import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useOpenApplication } from '@/hooks/assessment/useOpenApplication';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { TIMELINE_TARGET } from '@/lib/application/targets';
import type { Range } from '@/lib/assessment/types';
import type { NavigationTarget } from '@/lib/navigation/target';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

/** The next step after an estimate, which depends on how far the profile's application is. */
export function ResultAction({ profile, careLevel }: { profile: Profile | undefined; careLevel: Range }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const isSignedIn = useIsSignedIn();
  const application = useOpenApplication(profile?.id);

  function chooseAction(): [label: string, target: NavigationTarget] {
    if (!profile) {
      return isSignedIn
        ? [t('common.done'), { screen: 'Main' }]
        : [t('assessment.result.signUp'), { screen: 'SignUp' }];
    }
    const profileId = profile.id;
    if (application?.noticeOn) {
      const params = { profileId, applicationId: application.id };
      return [t('assessment.comparison.title'), { screen: 'ReportComparison', params }];
    }
    if (application?.stage === 'visitDone') return [t('common.done'), TIMELINE_TARGET];
    if (application || profile.careLevel === 'applied') {
      return [t('assessment.visit.title'), { screen: 'VisitPreparation', params: { profileId } }];
    }
    const officialLevel = getCareLevelNumber(profile.careLevel);
    if (officialLevel === null) {
      return [
        t('assessment.result.apply'),
        { screen: 'Letter', params: { profileId, letterType: 'initial_application' } },
      ];
    }
    return careLevel.min > officialLevel
      ? [
          t('assessment.result.upgrade'),
          { screen: 'Letter', params: { profileId, letterType: 'upgrade_request' } },
        ]
      : [t('common.done'), TIMELINE_TARGET];
  }

  const [label, target] = chooseAction();
  return <Button label={label} trailingIcon="arrow-right" onPress={() => openTarget(target)} />;
}
