import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useOpenTarget } from '@/hooks/useOpenTarget';

/** What helps before a care level is granted. */
export function ImmediateHelpSection() {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const dayCount = usePlaceholderFiller()('{{number:care_support_allowance_days}}');
  const getTexts = (key: 'hospital' | 'leave' | 'counselling') => ({
    title: t(`application.unassessed.help.${key}.title`, { dayCount }),
    subtitle: t(`application.unassessed.help.${key}.text`),
  });
  return (
    <Section title={t('application.unassessed.helpTitle')}>
      <List>
        <ListRow {...getTexts('hospital')} icon="hospital-building" tint="health" />
        <ListRow
          {...getTexts('leave')}
          icon="briefcase-clock-outline"
          tint="task"
          onPress={() => openTarget({ screen: 'Article', params: { slug: 'leave-from-work' } })}
        />
        <ListRow
          {...getTexts('counselling')}
          icon="account-voice"
          tint="visit"
          onPress={() => openTarget({ screen: 'Help', params: { group: 'advice' } })}
        />
      </List>
    </Section>
  );
}
