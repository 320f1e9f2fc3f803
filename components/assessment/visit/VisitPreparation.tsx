import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentEstimate } from '@/hooks/assessment/useCurrentEstimate';
import { usePreparationSheet } from '@/hooks/assessment/usePreparationSheet';
import { countUnanswered } from '@/lib/assessment/answers';
import type { Instrument } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { AllAnswersSheet } from '../AllAnswersSheet';
import { CompleteAnswersButton } from '../CompleteAnswersButton';
import { UploadNotice } from '../UploadNotice';
import { VisitChecklist } from './VisitChecklist';
import { VisitExpectations } from './VisitExpectations';

export function VisitPreparation({ instrument, profile }: { instrument: Instrument; profile: Profile }) {
  const { t } = useTranslation();
  const editor = useCurrentEstimate(instrument, profile);
  const { shareSheet, isPending } = usePreparationSheet(profile);
  const [isShowingAnswers, setIsShowingAnswers] = useState(false);
  const { modules } = instrument;
  const estimate = editor.data && countUnanswered(modules, editor.data.answers) === 0 ? editor.data : null;

  const action = estimate ? (
    <Button
      icon="printer-outline"
      label={t('assessment.visit.sheet.share')}
      isLoading={isPending}
      onPress={() => shareSheet(estimate)}
    />
  ) : (
    <CompleteAnswersButton modules={modules} editor={editor} />
  );

  return (
    <Screen title={t('assessment.visit.title')} footer={editor.data !== undefined && action}>
      <QueryBoundary query={editor} skeleton={<Skeleton cardHeights={[160]} rowCount={0} />}>
        {() => (
          <HeroCard>
            <Stack gap="xs">
              <Text role="heading" variant="headline" color="onHero">
                {t('assessment.visit.sheet.title')}
              </Text>
              <Text color="onHeroVariant">{t('assessment.visit.sheet.text')}</Text>
            </Stack>
            {estimate ? (
              <Button
                variant="onHero"
                label={t('assessment.visit.sheet.editAnswers')}
                onPress={() => setIsShowingAnswers(true)}
              />
            ) : (
              <Text variant="bodyStrong" color="onHero">
                {t('assessment.visit.sheet.missing')}
              </Text>
            )}
          </HeroCard>
        )}
      </QueryBoundary>
      <UploadNotice upload={editor.upload} />
      <VisitChecklist profileId={profile.id} />
      <VisitExpectations />
      <Note icon="scale-balance" text={t('assessment.visit.source')} />
      {isShowingAnswers && estimate && (
        <AllAnswersSheet
          modules={modules}
          estimate={estimate}
          onSelect={editor.editAnswer}
          onClose={() => setIsShowingAnswers(false)}
        />
      )}
    </Screen>
  );
}
