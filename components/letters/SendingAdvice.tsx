import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, isInSameYear } from '@/lib/dates/berlin';
import { isSatisfied } from '@/lib/letters/values';
import type { LetterPublic, LetterTypePublic } from '@/services/api/generated/types.gen';

import { LETTER_ICONS } from './letterIcons';

// Four days of post and a weekend.
const POSTAL_DAY_COUNT = 6;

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
  const isTooLateForPost =
    arriveBy !== null && !isLate && countDaysBetween(today, arriveBy) < POSTAL_DAY_COUNT;

  return (
    <Section title={t('letters.advice.title')}>
      {isLate && <Notice icon="clock-alert-outline" text={t('letters.advice.late', { date })} />}
      {isTooLateForPost && <Notice icon="clock-alert-outline" text={t('letters.advice.tooLateForPost')} />}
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
            subtitle={document.enclosures.map(localize).join('\n')}
          />
        )}
      </List>
    </Section>
  );
}
