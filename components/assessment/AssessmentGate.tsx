import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import type { Instrument } from '@/lib/assessment/types';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { PendingScreen } from './PendingScreen';

interface Props {
  title: string;
  /** Undefined for a guest. */
  profileId: string | undefined;
  children: (instrument: Instrument, profile: Profile | undefined) => ReactNode;
}

/** Renders a screen of this feature once the instrument is there, and only for a guest or the profile's owner. */
export function AssessmentGate({ title, profileId, children }: Props) {
  const { t } = useTranslation();
  const instrument = useInstrument();
  // The hints and the result show legal figures, which must be cached before a guest goes offline.
  useBenefitRules();

  function renderContent(profile?: Profile): ReactNode {
    if (profile && !getCapabilities(profile).canManage) {
      return (
        <Screen title={title}>
          <EmptyState
            icon="lock-outline"
            title={t('assessment.ownerOnly.title')}
            text={t('assessment.ownerOnly.text')}
          />
        </Screen>
      );
    }
    return instrument.data ? (
      children(instrument.data, profile)
    ) : (
      <PendingScreen title={title} query={instrument} />
    );
  }

  return profileId ? (
    <ProfileBoundary profileId={profileId}>{renderContent}</ProfileBoundary>
  ) : (
    renderContent()
  );
}
