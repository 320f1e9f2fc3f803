import { useQuery } from '@tanstack/react-query';

import { getPaymentConfigurationOptions } from '@/services/api/generated/@tanstack/react-query.gen';

export function usePaymentConfiguration() {
  return useQuery(getPaymentConfigurationOptions());
}

/** False without a payment gateway, and until the server has answered once. */
export function useIsPaymentConfigured(): boolean {
  return usePaymentConfiguration().data?.isConfigured ?? false;
}
