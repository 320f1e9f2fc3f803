import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** The state and action of pull to refresh. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
