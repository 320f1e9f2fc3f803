import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { useProfile } from '@/hooks/profiles/useProfiles';
import { useFormat } from '@/hooks/useFormat';
import { selectGroup } from '@/lib/benefits/grouping';

/** Names the main benefit of `careLevel` and leads to the others. Works without an account. */
export function CareLevelBenefitsRow({ careLevel, profileId }: { careLevel: number; profileId?: string }) {
  const { t } = useTranslation();
  const { localize, formatEuro } = useFormat();
  const { getPeriodText } = useBenefitTexts();
  const navigation = useNavigation();
  const [main] = selectGroup(useEntitlements(useProfile(profileId), careLevel).data ?? [], 'main');

  const texts = main?.amountCents
    ? {
        title: t('benefits.byLevel.allowance', {
          amount: formatEuro(main.amountCents),
          name: localize(main.benefit.name),
          period: getPeriodText(main.benefit),
        }),
        subtitle: t('benefits.byLevel.andMore', { level: careLevel }),
      }
    : { title: t('benefits.byLevel.overview', { level: careLevel }) };
  return (
    <ListRow
      icon="hand-coin-outline"
      {...texts}
      onPress={() => navigation.navigate('BenefitsByLevel', { careLevel, profileId })}
    />
  );
}
