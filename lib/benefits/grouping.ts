import { type Entitlement, isForOtherLivingSituation } from './entitlements';
import type { Benefit, PaymentMode } from './types';

export type GroupKey = Exclude<Benefit['section'], 'general'> | PaymentMode | 'ineligible';

function getGroupKey({ benefit, eligibility }: Entitlement): GroupKey {
  if (eligibility === 'ineligible') return 'ineligible';
  return benefit.section === 'general' ? (benefit.paymentMode ?? 'outside_fund') : benefit.section;
}

export function selectGroup(entitlements: readonly Entitlement[], key: GroupKey): Entitlement[] {
  return entitlements.filter((entitlement) => getGroupKey(entitlement) === key);
}

/** Returns what heads the list: the featured benefit of the living situation, or else its main one. */
export function findFeaturedEntitlement(entitlements: readonly Entitlement[]): Entitlement | undefined {
  const candidates = entitlements.filter((entitlement) => !isForOtherLivingSituation(entitlement));
  const findInSection = (section: Benefit['section']) =>
    candidates.find(({ benefit }) => benefit.section === section);
  return findInSection('featured') ?? findInSection('main');
}

export type RelatedEntitlements = {
  /** The other benefits that are paid from the same budget, and the budget itself. */
  sharingBudget: Entitlement[];
  /** The benefit that falls when this one is used. */
  reduced: Entitlement[];
  /** The benefits whose use lowers this one. */
  reducing: Entitlement[];
};

export function getRelatedEntitlements(
  entitlements: readonly Entitlement[],
  benefit: Benefit,
): RelatedEntitlements {
  const budgetCode = benefit.budgetCode ?? benefit.code;
  const others = entitlements.filter(
    (other) => other.benefit.code !== benefit.code && other.eligibility !== 'ineligible',
  );
  return {
    sharingBudget: others.filter((other) => (other.benefit.budgetCode ?? other.benefit.code) === budgetCode),
    reduced: others.filter((other) => other.benefit.code === benefit.reducedCode),
    reducing: others.filter((other) => other.benefit.reducedCode === benefit.code),
  };
}
