import { useState } from 'react';

import { CheckboxField } from '@/components/sheets/CheckboxField';
import { PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { useTimelineWrites } from '@/hooks/application/useTimelineWrites';
import { useWording } from '@/hooks/application/useWording';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { explainAdviceVisit } from '@/lib/application/explanations';
import { adviceVisitSchema } from '@/lib/application/forms';
import { formatDateInput } from '@/lib/format/formatters';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { AdviceVisitPublic } from '@/services/api/generated/types.gen';

import { ExplanationText } from './ExplanationSheet';

interface Props {
  profile: Profile;
  adviceVisit: AdviceVisitPublic;
}

export function AdviceVisitRow({ profile, adviceVisit }: Props) {
  const wording = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const { summary } = explainAdviceVisit(adviceVisit, wording);
  return (
    <>
      <ListRow
        icon="account-voice"
        tint="visit"
        title={wording.t('application.deadlines.adviceVisit.title')}
        subtitle={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AdviceVisitSheet profile={profile} adviceVisit={adviceVisit} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function AdviceVisitSheet({ profile, adviceVisit, onClose }: Props & { onClose: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const { saveAdviceVisit } = useTimelineWrites(profile.id);
  const form = useDraftForm({
    draftKey: `application/${profile.id}/adviceVisit`,
    schema: adviceVisitSchema,
    defaultValues: {
      lastVisitOn: formatDateInput(adviceVisit.lastVisitOn),
      receivesCareAllowance: adviceVisit.receivesCareAllowance,
    },
    onSubmit: (changes) => saveAdviceVisit(changes).then(onClose),
  });
  const title = t('application.deadlines.adviceVisit.title');
  const explanation = <ExplanationText {...explainAdviceVisit(adviceVisit, wording)} />;

  if (!getCapabilities(profile).canManage) {
    return (
      <Sheet title={title} onClose={onClose}>
        {explanation}
      </Sheet>
    );
  }
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      {explanation}
      <PastDateField
        control={form.control}
        name="lastVisitOn"
        label={t('application.deadlines.adviceVisit.lastVisitOn')}
        isOptional
      />
      <CheckboxField
        control={form.control}
        name="receivesCareAllowance"
        label={t('application.deadlines.adviceVisit.receivesCareAllowance')}
      />
    </FormSheet>
  );
}
