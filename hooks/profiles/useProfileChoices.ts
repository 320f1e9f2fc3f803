import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/ChoiceGroup';
import { getCareLevelNumber, isOwnProfile, type Profile } from '@/lib/profiles/profile';
import type {
  CareLevel,
  InsuranceType,
  LivingSituation,
  Relation,
  Topic,
} from '@/services/api/generated/types.gen';
import { zInsuranceType, zTopic } from '@/services/api/generated/zod.gen';

const CARE_LEVELS: CareLevel[] = ['none', 'applied', '1', '2', '3', '4', '5'];

const RELATIONS = [
  { value: 'parent', icon: 'human-cane', tint: 'note' },
  { value: 'partner', icon: 'heart-outline', tint: 'health' },
  { value: 'child', icon: 'human-male-child', tint: 'visit' },
  { value: 'self', icon: 'account-outline', tint: 'task' },
  { value: 'other', icon: 'account-multiple-outline', tint: 'mood' },
] as const;

const LIVING_SITUATIONS = [
  { value: 'home', icon: 'home-outline', tint: 'task' },
  { value: 'facility', icon: 'office-building-outline', tint: 'visit' },
] as const;

interface ProfileChoices {
  relations: Choice<Relation>[];
  careLevels: Choice<CareLevel>[];
  livingSituations: Choice<LivingSituation>[];
  insuranceTypes: Choice<InsuranceType>[];
  topics: Choice<Topic>[];
}

export function useCareLevelLabel(): (careLevel: CareLevel) => string {
  const { t } = useTranslation();
  return (careLevel) => {
    const level = getCareLevelNumber(careLevel);
    if (level !== null) return t('common.careLevel', { level });
    return t(careLevel === 'applied' ? 'profiles.careLevels.applied' : 'profiles.careLevels.none');
  };
}

/** On the user's own `profile`, the caregivers' topic is offered only for deselecting it. */
export function useProfileChoices(profile?: Profile): ProfileChoices {
  const { t } = useTranslation();
  const getCareLevelLabel = useCareLevelLabel();
  const hasCaregiverTopic =
    !profile || !isOwnProfile(profile) || profile.topics.includes('working_caregiver');
  return {
    relations: RELATIONS.map((choice) => ({ ...choice, label: t(`profiles.relations.${choice.value}`) })),
    careLevels: CARE_LEVELS.map((value) => ({ value, label: getCareLevelLabel(value) })),
    livingSituations: LIVING_SITUATIONS.map((choice) => ({
      ...choice,
      label: t(`profiles.livingSituations.${choice.value}`),
      description: t(`profiles.livingSituations.${choice.value}Description`),
    })),
    insuranceTypes: zInsuranceType.options.map((value) => ({
      value,
      label: t(`profiles.insuranceTypes.${value}`),
    })),
    topics: zTopic.options
      .filter((topic) => topic !== 'working_caregiver' || hasCaregiverTopic)
      .map((value) => ({ value, label: t(`profiles.topics.${value}`) })),
  };
}
