import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useId } from 'react';

/** The heights that toasts must leave free at the bottom of the window, by the id of their component. */
export type ToastInsets = Record<string, number>;

export const SetToastInsetsContext = createContext<(update: (insets: ToastInsets) => ToastInsets) => void>(
  () => undefined,
);

/** Keeps toasts `inset` points above the bottom of the window while the calling screen has the focus. */
export function useToastInset(inset: number): void {
  const id = useId();
  const setInsets = use(SetToastInsetsContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    setInsets((insets) => ({ ...insets, [id]: inset }));
    return () => setInsets(({ [id]: _removedInset, ...insets }) => insets);
  }, [id, inset, isFocused, setInsets]);
}
