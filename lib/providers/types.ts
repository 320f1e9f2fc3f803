import type { ProviderCategory } from '@/services/api/generated/types.gen';

export type {
  ChecklistTemplatePublic as ChecklistTemplate,
  OfferPublic as Offer,
  OfferSummary,
  OfferUnit,
  PriceFilter,
  ProviderCategory,
  ProviderPublic as Provider,
  ProviderSummary,
} from '@/services/api/generated/types.gen';

export const PROVIDER_CATEGORIES = [
  'day_care',
  'home_care',
  'household_help',
  'emergency_call',
  'assistive_device',
  'counselling',
] as const satisfies readonly ProviderCategory[];
