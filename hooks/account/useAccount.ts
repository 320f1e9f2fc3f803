import { createContext, use } from 'react';

import type { AccountManager } from '@/services/account/accountManager';
import type { AccountScope } from '@/services/account/accountScope';

interface Account {
  accountManager: AccountManager;
  scope: AccountScope;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider.');
  return account;
}
