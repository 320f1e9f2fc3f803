import { useQuery } from '@tanstack/react-query';

import { getProviderOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function useProvider(providerId: string) {
  return useQuery(getProviderOptions({ path: { provider_id: providerId } }));
}
