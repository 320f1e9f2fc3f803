import type { NavigationTarget } from '@/lib/navigation/target';

import { type Claim, getLetterPrefill } from './claims';
import type { Benefit } from './types';

export function getBenefitTarget(profileId: string, code: string): NavigationTarget {
  return { screen: 'Benefit', params: { code, profileId } };
}

export function getClaimTarget(profileId: string, claim: Claim): NavigationTarget {
  return {
    screen: 'Letter',
    params: { profileId, letterType: claim.letterType, prefill: getLetterPrefill(claim) },
  };
}

export function getProvidersTarget({ code, providerCategory }: Benefit): NavigationTarget {
  const params = { category: providerCategory ?? undefined, benefitCode: code };
  return { screen: 'Main', params: { screen: 'Providers', params } };
}
