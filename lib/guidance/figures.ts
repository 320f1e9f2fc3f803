import { findValidRuleSet, getLastValidDate } from '@/lib/assessment/instrument';
import type { RuleSet } from '@/lib/assessment/types';
import { findBenefit, findParameter } from '@/lib/benefits/rules';
import type { BenefitRules } from '@/lib/benefits/types';

const FIGURE_PATTERN = /\{\{(points|months|age|until):([a-z0-9_]+)(?::([a-z0-9_]+))?\}\}/g;

export type FigureRows = BenefitRules & { ruleSets: RuleSet[] };

export type FigureFormat = {
  formatNumber: (value: number) => string;
  formatMonths: (count: number) => string;
  formatDate: (date: string) => string;
  /** Replaces a placeholder that has no valid row, so that an outdated figure is never shown. */
  missingText: string;
};

/** Returns the last day of the newest parameter or benefit row of `code`, unless that row is open-ended. */
function findLastDay({ parameters, benefits }: BenefitRules, code: string): string | undefined {
  const [newestRow] = [...parameters, ...benefits]
    .filter((row) => row.code === code)
    .sort((first, second) => second.validFrom.localeCompare(first.validFrom));
  return newestRow?.validTo ? getLastValidDate(newestRow.validTo) : undefined;
}

/**
 * Replaces `{{points:level}}`, `{{points:level:rule_set}}`, `{{months:parameter}}`, `{{age:benefit}}` and
 * `{{until:code}}` in `text` with the figures that are valid on `date`. Other placeholders stay.
 */
export function fillFigures(text: string, rows: FigureRows, date: string, format: FigureFormat): string {
  function formatFigure<Value>(
    value: Value | null | undefined,
    formatValue: (value: Value) => string,
  ): string {
    return value === undefined || value === null ? format.missingText : formatValue(value);
  }

  return text.replace(FIGURE_PATTERN, (_match, kind: string, key: string, ruleSetCode?: string) => {
    if (kind === 'months') return formatFigure(findParameter(rows, key, date), format.formatMonths);
    if (kind === 'age') return formatFigure(findBenefit(rows, key, date)?.ageLimit, format.formatNumber);
    if (kind === 'until') return formatFigure(findLastDay(rows, key), format.formatDate);
    const ruleSet = ruleSetCode
      ? rows.ruleSets.find(({ code }) => code === ruleSetCode)
      : findValidRuleSet(rows.ruleSets, date);
    return formatFigure(ruleSet?.careLevelThresholds[Number(key) - 1], format.formatNumber);
  });
}
