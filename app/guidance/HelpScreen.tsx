import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmergencyCard } from '@/components/guidance/EmergencyCard';
import { HelpLines } from '@/components/guidance/HelpLines';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useHelpLines } from '@/hooks/guidance/useLibrary';

const GROUPS = ['emergency', 'crisis', 'advice'] as const;

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const helpLinesQuery = useHelpLines();
  const isAdviceOnly = route.params?.group === 'advice';

  return (
    <Screen title={t(isAdviceOnly ? 'guidance.help.adviceTitle' : 'guidance.help.title')} isRefreshable>
      {!isAdviceOnly && <EmergencyCard />}
      <QueryBoundary query={helpLinesQuery}>
        {() =>
          GROUPS.filter((group) => !isAdviceOnly || group === 'advice').map((group) => (
            <Section key={group} title={t(`guidance.help.groups.${group}`)}>
              <HelpLines group={group} />
            </Section>
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
