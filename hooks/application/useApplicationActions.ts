import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useToast } from '@/hooks/useToast';
import type { ActionId } from '@/lib/application/actions';
import type { Step } from '@/lib/application/forms';
import type { CareApplication } from '@/lib/application/stage';
import { BENEFITS_TARGET } from '@/lib/application/targets';
import type { TimelineLetterType } from '@/lib/application/unsentLetters';

import { useNoticePrefill } from './useNoticePrefill';
import { useTimelineWrites } from './useTimelineWrites';
import { useUnsentLetters } from './useUnsentLetters';

export interface ApplicationActions {
  handlers: Record<ActionId, () => void>;
  isAccepting: boolean;
}

export function useApplicationActions(
  profileId: string,
  application: CareApplication,
  openStep: (step: Step) => void,
): ApplicationActions {
  const applicationId = application.id;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const openTarget = useOpenTarget();
  const getUnsentLetter = useUnsentLetters(profileId);
  const { saveApplication } = useTimelineWrites(profileId);
  const openLetter = (letterType: TimelineLetterType) => () => openTarget(getUnsentLetter(letterType).target);
  const noticePrefill = useNoticePrefill(profileId, application);
  const openNoticeLetter = (letterType: TimelineLetterType) => () =>
    openTarget(getUnsentLetter(letterType, noticePrefill).target);

  const reopen = useAction(() => saveApplication(applicationId, { isAccepted: false }));
  const accept = useAction(async () => {
    await saveApplication(applicationId, { isAccepted: true });
    showToast(t('application.accepted'), { label: t('application.undo'), onPress: reopen.run });
  });

  return {
    isAccepting: accept.isPending,
    handlers: {
      recordVisit: () => openStep('visit'),
      changeVisit: () => openStep('visit'),
      recordNotice: () => openStep('notice'),
      extendLevel: () => openStep('notice'),
      recordObjection: () => openStep('objection'),
      recordAnswer: () => openStep('answer'),
      remindFund: openLetter('overdue_decision_reminder'),
      requestReport: openNoticeLetter('assessment_report_request'),
      writeObjection: openNoticeLetter('objection'),
      writeReasons: openNoticeLetter('objection_reasons'),
      requestUpgrade: openLetter('upgrade_request'),
      reapply: openLetter('initial_application'),
      prepareVisit: () => openTarget({ screen: 'VisitPreparation', params: { profileId } }),
      compareReport: () => openTarget({ screen: 'ReportComparison', params: { profileId, applicationId } }),
      findAdvice: () => openTarget({ screen: 'Help', params: { group: 'advice' } }),
      showBenefits: () => openTarget(BENEFITS_TARGET),
      accept: accept.run,
      reopen: reopen.run,
    },
  };
}
