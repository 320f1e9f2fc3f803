import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useLetterTexts } from '@/hooks/letters/useLetterTexts';
import type { Flow } from '@/lib/letters/flow';
import type { Profile } from '@/lib/profiles/profile';

interface Props {
  profile: Profile;
  flow: Flow;
  onSelectStep: (stepId: string) => void;
  onClose: () => void;
}

/** Lists a finished letter's answers by step, the remembered ones included. */
export function AnswersSheet({ profile, flow, onSelectStep, onClose }: Props) {
  const { t } = useTranslation();
  const { getStepTitle, summarizeAnswers } = useLetterTexts(profile);
  return (
    <Sheet title={t('letters.answers.title')} onClose={onClose}>
      <List>
        {flow.steps.map(({ step, fields }) => (
          <ListRow
            key={step.id}
            title={getStepTitle(step)}
            subtitle={summarizeAnswers(fields, flow.answers) || t('letters.answers.empty')}
            onPress={() => onSelectStep(step.id)}
          />
        ))}
      </List>
    </Sheet>
  );
}
