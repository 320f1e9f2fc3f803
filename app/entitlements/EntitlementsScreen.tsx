import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TabProps } from '@/app/navigation/types';
import { CareLevelSegment } from '@/components/application/CareLevelSegment';
import { BenefitsSegment } from '@/components/benefits/BenefitsSegment';
import { LettersSegment } from '@/components/letters/LettersSegment';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useCareLevelLabel } from '@/hooks/profiles/useProfileChoices';
import { useTabParams } from '@/hooks/useTabParams';
import { getCapabilities } from '@/lib/profiles/profile';

const SEGMENT_COMPONENTS = {
  benefits: BenefitsSegment,
  careLevel: CareLevelSegment,
  letters: LettersSegment,
};
const OWNER_SEGMENTS = ['benefits', 'careLevel', 'letters'] as const;
const MEMBER_SEGMENTS = ['benefits', 'careLevel'] as const;

export function EntitlementsScreen({ profile }: TabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCareLevelLabel = useCareLevelLabel();
  const [params, setParams] = useTabParams<'Entitlements'>();
  const segments = getCapabilities(profile).canManage ? OWNER_SEGMENTS : MEMBER_SEGMENTS;
  const segment = segments.find((value) => value === params?.segment) ?? 'benefits';
  const Segment = SEGMENT_COMPONENTS[segment];

  return (
    <TabScreen
      title={t('common.tabs.Entitlements')}
      subtitle={`${profile.displayName} · ${getCareLevelLabel(profile.careLevel)}`}
      actions={
        <RoundButton
          icon="help-circle-outline"
          label={t('entitlements.glossary')}
          onPress={() => navigation.navigate('Glossary')}
        />
      }
    >
      <SegmentedControl
        segments={segments.map((value) => ({ value, label: t(`entitlements.segments.${value}`) }))}
        value={segment}
        onChange={(value) => setParams({ segment: value })}
      />
      <Segment profile={profile} />
    </TabScreen>
  );
}
