import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { getCareFacts } from '@/lib/benefits/facts';
import { getRelatedEntitlements } from '@/lib/benefits/grouping';
import type { Benefit } from '@/lib/benefits/types';
import type { Profile } from '@/lib/profiles/profile';

import { BenefitList } from './BenefitList';
import { ValueRow } from './ValueRow';

const RELATIONS = ['sharingBudget', 'reduced', 'reducing'] as const;

interface Props {
  benefit: Benefit;
  entitlements: readonly Entitlement[];
  profile: Profile | undefined;
  onOpen: (code: string) => void;
}

/** The end of a benefit's page: related benefits, the amounts of all levels, and the legal source. */
export function BenefitReferences({ benefit, entitlements, profile, onOpen }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getAmountText, getPeriodText } = useBenefitTexts();
  const related = getRelatedEntitlements(entitlements, benefit);

  return (
    <>
      {RELATIONS.filter((relation) => related[relation].length > 0).map((relation) => (
        <Section key={relation} title={t(`benefits.detail.${relation}`)}>
          <BenefitList entitlements={related[relation]} onOpen={onOpen} />
        </Section>
      ))}
      {benefit.rates.length > 0 && (
        <Section
          title={t('benefits.detail.rates', { period: getPeriodText(benefit) })}
          description={getCareFacts(profile).hasBeihilfe ? t('benefits.detail.fullRates') : undefined}
          gap="sm"
        >
          <Card>
            {benefit.rates.map(({ careLevel, amountCents }) => (
              <ValueRow
                key={careLevel}
                label={t('common.careLevel', { level: careLevel })}
                value={getAmountText(benefit, amountCents)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Note
        icon="scale-balance"
        text={t('benefits.detail.source', {
          legalBasis: benefit.legalBasis,
          date: formatDate(benefit.reviewedOn),
        })}
      />
    </>
  );
}
