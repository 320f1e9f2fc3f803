import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { useWording } from '@/hooks/application/useWording';
import { useLetters } from '@/hooks/letters/useLetters';
import { useToday } from '@/hooks/useToday';
import { findFollowUpDate, listStepNotes, type StepNote } from '@/lib/application/currentStep';
import type { CareApplication } from '@/lib/application/stage';

const ICONS: Partial<Record<StepNote, IconName>> = {
  arrivalCheck: 'email-check-outline',
  pending: 'calendar-start-outline',
  canSuspend: 'shield-outline',
  suspended: 'shield-check-outline',
};

export function StepNotes({ profileId, application }: { profileId: string; application: CareApplication }) {
  const { t, formatNearDate, getLevelLabel } = useWording();
  const today = useToday();
  const followUpDate = findFollowUpDate(application, useLetters(profileId).data ?? []);
  const { deadlines, levelStartsOn, previousCareLevel } = application;
  const values = {
    objectionDate: deadlines.objection && formatNearDate(deadlines.objection.dueOn),
    startDate: levelStartsOn && formatNearDate(levelStartsOn),
    previousLevel: getLevelLabel(previousCareLevel),
  };

  return (
    <>
      {listStepNotes(application, today).map((note) => (
        <Note key={note} icon={ICONS[note]} text={t(`application.stepNotes.${note}`, values)} />
      ))}
      {followUpDate && (
        <Note
          icon="send-check-outline"
          text={t('application.stepNotes.followedUp', { followUpDate: formatNearDate(followUpDate) })}
        />
      )}
    </>
  );
}
