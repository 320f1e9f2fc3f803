import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Section } from '@/components/ui/Section';
import { useOpenApplication } from '@/hooks/assessment/useOpenApplication';
import { useDraft } from '@/hooks/forms/useDraft';
import { toggleValue } from '@/lib/input/toggleValue';

const ITEMS = ['companion', 'diary', 'medication', 'reports', 'aids', 'careRecords'] as const;

export function VisitChecklist({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  // Each application has its own visit, so a later one starts with an empty list.
  const applicationId = useOpenApplication(profileId)?.id ?? 'none';
  const { draft: doneItems = [], saveDraft } = useDraft<string[]>(
    `visitChecklist/${profileId}/${applicationId}`,
  );

  function toggleItem(item: string) {
    void saveDraft(toggleValue(doneItems, item));
  }

  return (
    <Section
      title={t('assessment.visit.checklist.title')}
      description={t('assessment.visit.checklist.progress', { done: doneItems.length, total: ITEMS.length })}
      gap="sm"
    >
      {ITEMS.map((item) => (
        <ChoiceCard
          key={item}
          role="checkbox"
          label={t(`assessment.visit.checklist.${item}`)}
          description={t(`assessment.visit.checklist.${item}Text`)}
          isSelected={doneItems.includes(item)}
          onPress={() => toggleItem(item)}
        />
      ))}
    </Section>
  );
}
