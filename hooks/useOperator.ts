import { useQuery } from '@tanstack/react-query';

import { getOperatorOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** The organisation that runs the service, from the server's configuration. */
export function useOperator() {
  return useQuery(getOperatorOptions());
}
