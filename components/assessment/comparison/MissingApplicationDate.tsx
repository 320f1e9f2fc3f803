import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepSheet } from '@/components/application/StepSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { CareApplication } from '@/lib/application/stage';
import type { Profile } from '@/lib/profiles/profile';

/** The application date selects the rule set, and a notice recorded by its objection letter lacks it. */
export function MissingApplicationDate(props: { profile: Profile; application: CareApplication }) {
  const { t } = useTranslation();
  const [isRecording, setIsRecording] = useState(false);
  return (
    <Screen title={t('assessment.comparison.title')}>
      <EmptyState
        icon="file-question-outline"
        title={t('assessment.intro.applicationDate')}
        text={t('assessment.intro.applicationDateHint')}
        action={{ label: t('application.unassessed.pendingAction'), onPress: () => setIsRecording(true) }}
      />
      {isRecording && <StepSheet {...props} step="notice" onClose={() => setIsRecording(false)} />}
    </Screen>
  );
}
