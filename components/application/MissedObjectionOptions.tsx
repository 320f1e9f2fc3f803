import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';

const OPTIONS = [
  { option: 'review', icon: 'file-search-outline' },
  { option: 'notice', icon: 'email-alert-outline' },
  { option: 'reinstatement', icon: 'backup-restore' },
  { option: 'application', icon: 'file-document-edit-outline' },
] as const;

export function MissedObjectionOptions() {
  const { t } = useTranslation();
  const fillPlaceholders = usePlaceholderFiller();
  const figures = {
    yearCount: fillPlaceholders('{{number:review_back_payment_years}}'),
    monthCount: fillPlaceholders('{{number:reinstatement_months}}'),
  };
  return (
    <Section title={t('application.missedOptions.title')}>
      <List>
        {OPTIONS.map(({ option, icon }) => (
          <ListRow
            key={option}
            icon={icon}
            tint="task"
            title={t(`application.missedOptions.${option}.title`)}
            subtitle={t(`application.missedOptions.${option}.text`, figures)}
          />
        ))}
      </List>
    </Section>
  );
}
