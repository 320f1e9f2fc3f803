import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useMissingFactForm } from '@/hooks/benefits/useMissingFactForm';
import { useFormat } from '@/hooks/useFormat';
import type { MissingFact } from '@/lib/benefits/entitlements';
import type { Benefit } from '@/lib/benefits/types';
import { getCapabilities, getPersonOptions, type Profile } from '@/lib/profiles/profile';

interface Props {
  profile: Profile;
  benefit: Benefit;
  fact: MissingFact;
}

/** Asks for the date that decides whether `benefit` applies. Only the owner can answer. */
export function MissingFactNotice({ profile, benefit, fact }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const question = t(`benefits.missingFact.${fact}.question`, getPersonOptions(profile));
  const action = { label: t('benefits.missingFact.enter'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Notice
        icon="help-circle-outline"
        title={question}
        text={t(`benefits.missingFact.${fact}.reason`, { benefit: localize(benefit.name) })}
        action={getCapabilities(profile).canManage ? action : undefined}
      />
      {isSheetOpen && (
        <MissingFactSheet
          profileId={profile.id}
          fact={fact}
          title={question}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface SheetProps {
  profileId: string;
  fact: MissingFact;
  title: string;
  onClose: () => void;
}

function MissingFactSheet({ profileId, fact, title, onClose }: SheetProps) {
  const { t } = useTranslation();
  const form = useMissingFactForm(profileId, fact, onClose);
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <PastDateField control={form.control} name={fact} label={t(`benefits.missingFact.${fact}.label`)} />
    </FormSheet>
  );
}
