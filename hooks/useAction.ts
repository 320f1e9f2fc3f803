import { useRef, useState } from 'react';

import { useToast } from './useToast';

export interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
}

/** Wraps the work of a button: ignores a double tap, and shows a failure as a toast with a retry. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(error, () => run(...actionArguments));
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
