import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { getLastValidDate } from '@/lib/assessment/instrument';
import type { RuleSet } from '@/lib/assessment/types';

interface Props {
  ruleSets: RuleSet[];
  value: RuleSet;
  onChange: (ruleSet: RuleSet | undefined) => void;
}

/** Asks for the period of the application, which selects the rule set. Future rule sets are not offered. */
export function RuleSetChoice({ ruleSets, value, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const startedRuleSets = ruleSets.filter(({ validFrom }) => !validFrom || validFrom <= today).reverse();
  if (startedRuleSets.length < 2) return null;

  const choices = startedRuleSets.map(({ code, validFrom, validTo }) => ({
    value: code,
    label:
      validTo && validTo <= today
        ? t('assessment.intro.earlierRules', { date: formatDate(getLastValidDate(validTo)) })
        : t('assessment.intro.currentRules', { date: formatDate(validFrom ?? today) }),
  }));

  return (
    <Section
      title={t('assessment.intro.applicationDate')}
      description={t('assessment.intro.applicationDateHint')}
      gap="sm"
    >
      <ChoiceGroup
        label={t('assessment.intro.applicationDate')}
        choices={choices}
        value={value.code}
        onChange={(ruleSetCode) => onChange(ruleSets.find(({ code }) => code === ruleSetCode))}
      />
    </Section>
  );
}
