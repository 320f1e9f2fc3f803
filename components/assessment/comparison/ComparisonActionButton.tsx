import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useNoticePrefill } from '@/hooks/application/useNoticePrefill';
import { useToday } from '@/hooks/useToday';
import { type CareApplication, getStage } from '@/lib/application/stage';
import type { Comparison } from '@/lib/assessment/comparison';
import { chooseComparisonAction, type ComparisonAction } from '@/lib/assessment/comparisonAction';
import type { NoticeMismatch } from '@/lib/assessment/noticeMismatch';
import type { Profile } from '@/lib/profiles/profile';

interface Props {
  profile: Profile;
  application: CareApplication;
  comparison: Comparison;
  mismatch: NoticeMismatch | null;
  onWriteReasons: () => void;
  onCheckModule: () => void;
}

export function ComparisonActionButton({
  profile,
  application,
  comparison,
  mismatch,
  onWriteReasons,
  onCheckModule,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefill = useNoticePrefill(profile.id, application);
  const stage = getStage(application, useToday());
  const isPrivatelyInsured = profile.insuranceType === 'private';
  const action = chooseComparisonAction({ comparison, mismatch, stage, isPrivatelyInsured });
  const handlers: Record<ComparisonAction, () => void> = {
    writeReasons: onWriteReasons,
    writeObjection: () =>
      navigation.navigate('Letter', { profileId: profile.id, letterType: 'objection', prefill }),
    checkModule: onCheckModule,
    findAdvice: () => navigation.navigate('Help', { group: 'advice' }),
    finish: navigation.goBack,
  };

  return (
    <Button
      label={t(`assessment.comparison.actions.${action}`, { number: comparison.inconsistentModule?.number })}
      trailingIcon={action === 'finish' ? undefined : 'arrow-right'}
      onPress={handlers[action]}
    />
  );
}
