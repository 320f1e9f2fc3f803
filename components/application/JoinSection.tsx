import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { StepSheet } from './StepSheet';

const VARIANTS = {
  first: { title: 'title', application: 'application', notice: 'notice' },
  known: { title: 'knownTitle', application: 'application', notice: 'notice' },
  further: { title: 'newTitle', application: 'newApplication', notice: 'newNotice' },
} as const;

const STEPS = [
  { step: 'application', icon: 'send-check-outline' },
  { step: 'notice', icon: 'email-open-outline' },
] as const;

/** Starts a timeline from an application or a notice that exists outside the app. */
export function JoinSection({ profile, variant }: { profile: Profile; variant: keyof typeof VARIANTS }) {
  const { t } = useTranslation();
  const [openStep, setOpenStep] = useState<'application' | 'notice' | null>(null);
  const keys = VARIANTS[variant];
  // The hero above already asks an applicant for the application's date.
  const isApplicant = variant === 'first' && profile.careLevel === 'applied';
  const steps = STEPS.filter(({ step }) => !isApplicant || step === 'notice');

  if (!getCapabilities(profile).canManage) return null;
  return (
    <Section title={t(`application.join.${keys.title}`)}>
      <List>
        {steps.map(({ step, icon }) => (
          <ListRow
            key={step}
            icon={icon}
            tint="note"
            title={t(`application.join.${keys[step]}.label`)}
            subtitle={t(`application.join.${keys[step]}.hint`)}
            onPress={() => setOpenStep(step)}
          />
        ))}
      </List>
      {openStep && <StepSheet step={openStep} profile={profile} onClose={() => setOpenStep(null)} />}
    </Section>
  );
}
