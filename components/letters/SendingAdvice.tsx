import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { isInSameYear } from '@/lib/dates/berlin';
import { isSatisfied } from '@/lib/letters/values';
import type { LetterPublic, LetterTypePublic } from '@/services/api/generated/types.gen';

import { LETTER_ICONS } from './letterIcons';

export function SendingAdvice({
  letterType,
  letter,
}: {
  letterType: LetterTypePublic;
  letter: LetterPublic;
}) {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormat();
  const today = useToday();
  const { arriveBy, document } = letter;
  const date = arriveBy && formatDate(arriveBy, isInSameYear(arriveBy, today) ? 'dayMonth' : 'long');
  const isLate = arriveBy !== null && arriveBy < today;

  return (
    <Section title={t('letters.advice.title')}>
      {isLate && <Notice icon="clock-alert-outline" text={t('letters.advice.late', { date })} />}
      <List>
        {letterType.advice
          .filter(({ when }) => isSatisfied(when, letter.values))
          .map(({ icon, title, text, showsDeadline }) => (
            <ListRow
              key={title.de}
              icon={LETTER_ICONS[icon]}
              tint="visit"
              title={localize(title)}
              subtitle={
                showsDeadline && date && !isLate ? t('letters.advice.arriveBy', { date }) : localize(text)
              }
            />
          ))}
        {document.enclosures.length > 0 && (
          <ListRow
            icon="paperclip"
            tint="visit"
            title={t('letters.advice.enclosures')}
            subtitle={document.enclosures.map(localize).join(', ')}
          />
        )}
      </List>
    </Section>
  );
}
