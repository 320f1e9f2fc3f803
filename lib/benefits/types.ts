import type {
  BenefitPublic,
  BenefitTrackingPublic,
  ExpensePublic,
  LegalParameterPublic,
  LivingSituation,
} from '@/services/api/generated/types.gen';

export type { PaymentMode, TrackingStatus } from '@/services/api/generated/types.gen';

export type Benefit = BenefitPublic;
export type BenefitTracking = BenefitTrackingPublic;
export type Expense = ExpensePublic;

/** All dated rows: past, current and future. */
export type BenefitRules = {
  benefits: readonly Benefit[];
  parameters: readonly LegalParameterPublic[];
};

/** What decides a person's claims. Dates are ISO calendar dates. */
export type CareFacts = {
  /** Oldest first. Level 0 is none, and a null `startDate` is unknown. */
  careLevelHistory: readonly { careLevel: number; startDate: string | null }[];
  livingSituation: LivingSituation;
  birthDate: string | null;
  hasBeihilfe: boolean;
};
