import { useTranslation } from 'react-i18next';

import { EmergencyCard } from '@/components/guidance/EmergencyCard';
import { HelpLines } from '@/components/guidance/HelpLines';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useHelpLines } from '@/hooks/guidance/useLibrary';

const GROUPS = ['emergency', 'crisis', 'advice'] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const helpLinesQuery = useHelpLines();

  return (
    <Screen title={t('guidance.help.title')} isRefreshable>
      <EmergencyCard />
      <QueryBoundary query={helpLinesQuery}>
        {() =>
          GROUPS.map((group) => (
            <Section key={group} title={t(`guidance.help.groups.${group}`)}>
              <HelpLines group={group} />
            </Section>
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
