import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import type { FieldBinding, FieldTexts } from '@/components/sheets/FieldFrame';
import { DECISION_CARE_LEVELS } from '@/lib/application/forms';
import type { CareApplication } from '@/lib/application/stage';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> & FieldTexts;

export function CareLevelField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const choices = DECISION_CARE_LEVELS.map((value) => ({
    value,
    label: value === 0 ? t('application.noCareLevel') : String(value),
  }));
  return <ChoiceField {...props} layout="chips" choices={choices} />;
}

export function KindField<Values extends FieldValues, Output>({
  kinds,
  ...props
}: Props<Values, Output> & { kinds: readonly CareApplication['kind'][] }) {
  const { t } = useTranslation();
  const choices = kinds.map((value) => ({ value, label: t(`application.kinds.${value}`) }));
  return <ChoiceField {...props} choices={choices} />;
}
