import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useFormat } from '@/hooks/useFormat';
import type { LetterTypePublic } from '@/services/api/generated/types.gen';

export function LegalNote({ letterType }: { letterType: LetterTypePublic }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const reviewedOn = t('common.reviewedOn', { date: formatDate(letterType.reviewedOn) });
  return (
    <Note
      icon="scale-balance"
      text={`${t('letters.noLegalAdvice')}\n${letterType.legalBasis} · ${reviewedOn}`}
    />
  );
}
