import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingFactNotice } from '@/components/benefits/MissingFactNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { LinkButton } from '@/components/ui/LinkButton';
import { Divider } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFunding } from '@/hooks/providers/useFunding';
import { useNoClaimText } from '@/hooks/providers/useOwnShareNotes';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { findBenefit } from '@/lib/benefits/rules';
import { getBenefitTarget } from '@/lib/benefits/targets';
import type { Profile } from '@/lib/profiles/profile';
import { findFundingSource, findUndecidedEntitlement } from '@/lib/providers/funding';
import { HELP_KINDS, type HelpKind, type Recommendation } from '@/lib/providers/helpFinder';

import { CATEGORY_BADGES } from '../categoryBadges';

interface Props extends Recommendation {
  profile: Profile;
  isFirst: boolean;
}

export function RecommendationCard({ profile, kind, needs, isFirst }: Props) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  const { category, benefitCodes } = HELP_KINDS[kind];
  // Not every care service stands in for relatives.
  const params = { category, benefitCode: kind === 'substitute' ? benefitCodes[0] : undefined };

  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <IconBadge {...CATEGORY_BADGES[category]} />}
        <View style={styles.titles}>
          <Text role="heading" variant="row">
            {t(`providers.finder.kinds.${kind}.title`)}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {t(`providers.finder.kinds.${kind}.term`)}
          </Text>
        </View>
      </Row>
      <Text>{t(`providers.finder.kinds.${kind}.text`)}</Text>
      {needs.map((need) => (
        <Note key={need} icon="check-circle-outline" text={t(`providers.finder.reasons.${need}`)} />
      ))}
      <Payer profile={profile} kind={kind} />
      <Button
        variant={isFirst ? 'primary' : 'tonal'}
        label={t(`providers.finder.kinds.${kind}.action`)}
        onPress={() => openTarget({ screen: 'Main', params: { screen: 'Providers', params } })}
      />
    </Card>
  );
}

function Payer({ profile, kind }: { profile: Profile; kind: HelpKind }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { getAmountText, getPeriodText } = useBenefitTexts();
  const getNoClaimText = useNoClaimText(profile);
  const funding = useFunding(profile).data;
  if (!funding) return null;

  const { benefitCodes } = HELP_KINDS[kind];
  const undecided = findUndecidedEntitlement(funding, benefitCodes);
  if (undecided) {
    return <MissingFactNotice profile={profile} benefit={undecided.benefit} fact={undecided.missingFact} />;
  }
  const source = findFundingSource({ ...funding, balances: null }, benefitCodes);
  const benefit = source?.benefit ?? findBenefit(funding.rules, benefitCodes[0], funding.today);
  if (!benefit) return null;

  let text = getNoClaimText(benefit);
  if (benefit.paymentMode === 'free_service') text = t('providers.finder.freeService');
  else if (source?.availableCents === null) text = t('providers.finder.paidOnApproval');
  else if (source) {
    const amount = getAmountText(benefit, source.availableCents);
    text = t('providers.finder.paidAmount', { amount, period: getPeriodText(benefit) });
  }

  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Text variant="bodyStrong">{text}</Text>
        <LinkButton
          label={t('providers.finder.benefitLink')}
          accessibilityLabel={`${t('providers.finder.benefitLink')}: ${benefit.officialName}`}
          trailingIcon="chevron-right"
          onPress={() => openTarget(getBenefitTarget(profile.id, benefit.code))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
