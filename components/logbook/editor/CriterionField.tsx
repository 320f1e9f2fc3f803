import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCriterionBadge, getModuleBadge } from '@/components/assessment/icons';
import { Sheet } from '@/components/sheets/Sheet';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useInstrument } from '@/hooks/assessment/useInstrument';
import { useCriterionTitle } from '@/hooks/logbook/useCriterionTitle';
import type { EntryForm } from '@/hooks/logbook/useEntryForm';
import { useFormat } from '@/hooks/useFormat';
import type { AssessmentModule } from '@/lib/assessment/types';

interface SheetProps {
  value: string | null;
  onSelect: (criterionNumber: string) => void;
  onClose: () => void;
}

function CriterionSheet({ value, onSelect, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const instrument = useInstrument();
  const [openModuleNumber, setOpenModuleNumber] = useState(value === null ? null : parseInt(value, 10));

  function renderModule({ number, title, criteria }: AssessmentModule) {
    const isOpen = number === openModuleNumber;
    const choices = criteria.map((criterion) => ({
      value: criterion.number,
      label: localize(criterion.title),
    }));
    return (
      <Stack key={number} gap="xs">
        <ListRow
          {...getModuleBadge(number)}
          title={localize(title)}
          isExpanded={isOpen}
          onPress={() => setOpenModuleNumber(isOpen ? null : number)}
        />
        {isOpen && (
          <ChoiceGroup label={localize(title)} choices={choices} value={value} onChange={onSelect} />
        )}
      </Stack>
    );
  }

  return (
    <Sheet title={t('logbook.evidence.pickTitle')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('logbook.evidence.pickText')}</Text>
      <QueryBoundary query={instrument}>
        {({ modules }) => <Stack gap="xs">{modules.map(renderModule)}</Stack>}
      </QueryBoundary>
    </Sheet>
  );
}

/** Tags the entry with an assessment criterion, which the user knows as an everyday activity. */
export function CriterionField({ control }: Pick<EntryForm, 'control'>) {
  const { t } = useTranslation();
  const getCriterionTitle = useCriterionTitle();
  const { value, onChange } = useController({ control, name: 'criterionNumber' }).field;
  const [isPicking, setIsPicking] = useState(false);

  function selectCriterion(criterionNumber: string) {
    onChange(criterionNumber);
    setIsPicking(false);
  }

  return (
    <Card isCompact>
      <ListRow
        {...getCriterionBadge(value ?? '')}
        title={value ? getCriterionTitle(value) : t('logbook.evidence.add')}
        subtitle={t(value ? 'logbook.evidence.added' : 'logbook.evidence.addHint')}
        action={
          value && (
            <RoundButton
              isPlain
              icon="close"
              label={t('logbook.evidence.remove')}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CriterionSheet value={value} onSelect={selectCriterion} onClose={() => setIsPicking(false)} />
      )}
    </Card>
  );
}
