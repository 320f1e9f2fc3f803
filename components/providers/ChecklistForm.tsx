import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { type Checklist, type ChecklistKey, useChecklistForm } from '@/hooks/providers/useChecklist';
import { useProviderWithFallback } from '@/hooks/providers/useShortlist';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import { useToast } from '@/hooks/useToast';
import { toggleValue } from '@/lib/input/toggleValue';
import { countCheckedQuestions } from '@/lib/providers/checklist';
import type { ChecklistTemplate } from '@/lib/providers/types';

interface Props extends Checklist {
  checklistKey: ChecklistKey;
}

export function ChecklistForm({ checklistKey, template, savedValues }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { callPhoneNumber } = useExternalLinks();
  const provider = useProviderWithFallback(checklistKey.profile, checklistKey.providerId).data;
  const form = useChecklistForm(checklistKey, savedValues, () => {
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const { field } = useController({ control: form.control, name: 'checkedCodes' });

  return (
    <Screen
      title={t('providers.checklist.title')}
      actions={
        provider && (
          <RoundButton
            icon="phone-outline"
            label={t('bookings.detail.call')}
            onPress={() => callPhoneNumber(provider.phone)}
          />
        )
      }
      footer={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <Heading
        title={provider?.name ?? t(`providers.categories.${checklistKey.category}`)}
        description={t('providers.checklist.introduction')}
      />
      {template && <Questions template={template} checkedCodes={field.value} onChange={field.onChange} />}
      <TextField
        control={form.control}
        name="note"
        kind="multiline"
        label={t('providers.checklist.note')}
        isOptional
      />
      <Note icon="lock-outline" text={t('providers.checklist.privacy')} />
      {template && <Rights template={template} />}
    </Screen>
  );
}

interface QuestionsProps {
  template: ChecklistTemplate;
  checkedCodes: string[];
  onChange: (checkedCodes: string[]) => void;
}

function Questions({ template, checkedCodes, onChange }: QuestionsProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const checkedCount = countCheckedQuestions(template, checkedCodes);
  const questionCount = template.questions.length;
  return (
    <Stack gap="sm">
      <ProgressBar fraction={checkedCount / questionCount} />
      <Text variant="secondaryStrong" color="onSurfaceVariant">
        {t('providers.checklist.progress', { checkedCount, questionCount })}
      </Text>
      {template.questions.map(({ code, text }) => (
        <ChoiceCard
          key={code}
          role="checkbox"
          label={localize(text)}
          isSelected={checkedCodes.includes(code)}
          onPress={() => onChange(toggleValue(checkedCodes, code))}
        />
      ))}
    </Stack>
  );
}

function Rights({ template }: { template: ChecklistTemplate }) {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  return (
    <Section title={t('providers.checklist.rights')} gap="sm">
      <Card isCompact>
        <List>
          {template.rights.map(({ text, legalBasis }) => (
            <Stack key={text.de} gap="xs" style={{ paddingVertical: spacing.md }}>
              <Text>{fillPlaceholders(localize(text))}</Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {legalBasis}
              </Text>
            </Stack>
          ))}
        </List>
      </Card>
      <Note icon="scale-balance" text={t('common.reviewedOn', { date: formatDate(template.reviewedOn) })} />
    </Section>
  );
}
