import type { Provider } from './types';

const LEGAL_STATUSES = ['hasCareContract', 'isRecognizedSupportService', 'hasSupplyContract'] as const;

export type LegalStatus = (typeof LEGAL_STATUSES)[number];

/** Lists the statuses by which the care fund recognises `provider`. `certified` is none of them. */
export function listLegalStatuses(provider: Provider): LegalStatus[] {
  return LEGAL_STATUSES.filter((status) => provider[status]);
}
