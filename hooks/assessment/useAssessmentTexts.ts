import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { FREQUENCY_PERIODS, getDefiniteAnswer, isUnknown } from '@/lib/assessment/answers';
import { getLastValidDate } from '@/lib/assessment/instrument';
import { isExact } from '@/lib/assessment/scoring';
import type { Answers, Criterion, DefiniteAnswer, Person, Range, RuleSet } from '@/lib/assessment/types';

interface AssessmentTexts {
  formatQuestion: (content: Pick<Criterion, 'question' | 'selfQuestion'>, person: Person) => string;
  formatAnswer: (criterion: Criterion, answer: DefiniteAnswer) => string;
  /** Returns the German wording of the assessor's report, whatever the app's language. */
  formatOfficialAnswer: (criterion: Criterion, answer: DefiniteAnswer) => string;
  /** Like `formatAnswer`, and also words an unknown, open or inapplicable criterion. */
  formatCurrentAnswer: (criterion: Criterion, answers: Answers) => string;
  formatRange: (range: Range) => string;
  formatPoints: (points: Range | number) => string;
  formatLevel: (careLevel: Range | number) => string;
  formatRuleSet: (ruleSet: RuleSet) => string;
}

function convertToRange(value: Range | number): Range {
  return typeof value === 'number' ? { min: value, max: value } : value;
}

export function useAssessmentTexts(): AssessmentTexts {
  const { t } = useTranslation();
  const { language, localize, formatNumber, formatDate } = useFormat();

  function formatFrequency(answer: Exclude<DefiniteAnswer, number>, lng: string): string {
    const parts = FREQUENCY_PERIODS.filter((period) => answer[period]).map((period) =>
      t(`assessment.frequency.${period}Count`, { times: answer[period], lng }),
    );
    return parts.join(', ') || t('assessment.frequency.none', { lng });
  }

  function getOption(criterion: Criterion, optionIndex: number) {
    return criterion.kind === 'choice' ? criterion.options[optionIndex] : undefined;
  }

  function formatAnswer(criterion: Criterion, answer: DefiniteAnswer): string {
    if (typeof answer === 'object') return formatFrequency(answer, language);
    return getOption(criterion, answer)?.label[language] ?? '';
  }

  function formatRange(range: Range): string {
    const [min, max] = [range.min, range.max].map(formatNumber);
    return isExact(range) ? formatNumber(range.min) : t('assessment.range', { min, max });
  }

  return {
    formatAnswer,
    formatRange,
    formatQuestion: ({ question, selfQuestion }, { name, isSelf }) =>
      // A replacer function keeps "$" in a name from being read as a pattern.
      isSelf
        ? localize(selfQuestion)
        : localize(question).replace('{name}', () => name ?? t('assessment.unnamedPerson')),
    formatOfficialAnswer: (criterion, answer) =>
      typeof answer === 'object'
        ? formatFrequency(answer, 'de')
        : (getOption(criterion, answer)?.officialLabel ?? ''),
    formatCurrentAnswer: (criterion, answers) => {
      const condition = criterion.kind === 'choice' && criterion.condition;
      if (condition && answers.conditions[condition] === false) return t('assessment.answer.notApplicable');
      const answer = getDefiniteAnswer(criterion, answers);
      if (answer !== null) return formatAnswer(criterion, answer);
      return t(isUnknown(criterion, answers) ? 'assessment.answer.unknown' : 'assessment.answer.open');
    },
    formatPoints: (points) => t('assessment.points', { points: formatRange(convertToRange(points)) }),
    formatLevel: (careLevel) => {
      const { min, max } = convertToRange(careLevel);
      if (min !== max) return t(min === 0 ? 'assessment.levelUpTo' : 'assessment.levelRange', { min, max });
      return min === 0 ? t('assessment.noLevel') : t('common.careLevel', { level: min });
    },
    formatRuleSet: ({ validFrom, validTo }) => {
      if (validTo) return t('assessment.result.rulesUntil', { date: formatDate(getLastValidDate(validTo)) });
      return validFrom ? t('assessment.result.rulesFrom', { date: formatDate(validFrom) }) : '';
    },
  };
}
