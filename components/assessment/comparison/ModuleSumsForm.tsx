import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import { createModuleSumParser, getMaxModuleSum } from '@/lib/assessment/moduleSums';
import type { Rules } from '@/lib/assessment/types';
import { createRequiredSchema } from '@/lib/input/schemas';

interface Props {
  profileId: string;
  rules: Rules;
  draftKey: string;
  moduleSums: number[] | undefined;
  onSubmit: (moduleSums: number[]) => Promise<void>;
}

export function ModuleSumsForm({ profileId, rules, draftKey, moduleSums, onSubmit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormat();
  const fields = rules.modules.map((module, index) => ({
    name: `module${module.number}`,
    module,
    maxSum: getMaxModuleSum(rules.ruleSet, module),
    text: String(moduleSums?.[index] ?? ''),
  }));

  const form = useDraftForm({
    draftKey,
    schema: z.object(
      Object.fromEntries(
        fields.map(({ name, maxSum }) => [name, createRequiredSchema(createModuleSumParser(maxSum))]),
      ),
    ),
    defaultValues: Object.fromEntries(fields.map(({ name, text }) => [name, text])),
    onSubmit: (sums) => onSubmit(fields.map(({ name }) => sums[name] ?? 0)),
  });

  return (
    <Screen
      title={t('assessment.comparison.title')}
      footer={<Button label={t('common.next')} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Heading
        title={t('assessment.comparison.sums.title')}
        description={t('assessment.comparison.sums.description')}
      />
      {fields.map(({ name, module, maxSum }, index) => {
        const nextField = fields[index + 1];
        return (
          <TextField
            key={name}
            control={form.control}
            name={name}
            kind="integer"
            label={t('assessment.comparison.sums.label', {
              number: module.number,
              title: localize(module.title),
            })}
            placeholder={t('assessment.comparison.sums.hint', { max: maxSum })}
            returnKeyType={nextField ? 'next' : 'done'}
            onSubmitEditing={() => (nextField ? form.setFocus(nextField.name) : form.submit())}
          />
        );
      })}
      <GlossaryLink code="weighted_points" />
      <LinkButton
        icon="email-outline"
        label={t('assessment.comparison.sums.noReport')}
        onPress={() => navigation.navigate('Letter', { profileId, letterType: 'assessment_report_request' })}
      />
    </Screen>
  );
}
