import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Returns a function that asks in a sheet and resolves with the user's answer. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}
