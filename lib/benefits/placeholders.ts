import { findBenefit, findParameter, listAmountsCents } from './rules';
import type { BenefitRules } from './types';

const PLACEHOLDER_PATTERN = /\{\{(benefit|euro|number):([a-z0-9_]+)(?::([1-5]))?\}\}/g;

export type PlaceholderFormat = {
  formatCents: (cents: number) => string;
  formatRange: (lowest: string, highest: string) => string;
  /** Replaces a placeholder that has no valid row, so that an outdated figure is never shown. */
  missingText: string;
};

function formatAmounts(amounts: readonly number[], format: PlaceholderFormat): string {
  if (amounts.length === 0) return format.missingText;
  const lowest = format.formatCents(Math.min(...amounts));
  const highest = format.formatCents(Math.max(...amounts));
  return lowest === highest ? lowest : format.formatRange(lowest, highest);
}

/**
 * Replaces `{{benefit:code}}`, `{{benefit:code:level}}`, `{{euro:parameter}}` and `{{number:parameter}}`
 * in `text` with the figures that are valid on `date`.
 */
export function fillPlaceholders(
  text: string,
  rules: BenefitRules,
  date: string,
  format: PlaceholderFormat,
): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, kind: string, code: string, careLevel?: string) => {
    if (kind === 'benefit') {
      const benefit = findBenefit(rules, code, date);
      const careLevels = careLevel ? [Number(careLevel)] : undefined;
      return formatAmounts(benefit ? listAmountsCents(benefit, careLevels) : [], format);
    }
    const value = findParameter(rules, code, date);
    if (value === undefined) return format.missingText;
    return kind === 'euro' ? format.formatCents(value) : String(value);
  });
}
