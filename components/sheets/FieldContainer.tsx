import {
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { ScrollToFieldContext } from '@/components/ui/FieldScrollView';

/** A text input reports its focus to the enclosing field. */
export const InputFocusContext = createContext<(isFocused: boolean) => void>(() => undefined);

export interface FieldContainerProps {
  /** The `ref` of `useController`. The form calls `focus` on its first invalid field. */
  ref?: Ref<{ focus: () => void }>;
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** Scrolls a field with its label and error into view when it is invalid, and while its input has the focus. */
export function FieldContainer({ ref, inputRef, children }: FieldContainerProps) {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [isInputFocused, setIsInputFocused] = useState(false);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const scrollIntoView = useEffectEvent(() => viewRef.current && scrollToField(viewRef.current));

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (inputRef) inputRef.current?.focus();
        else Keyboard.dismiss();
        // Scrolling waits for the next render, which adds the error text.
        setFocusRequestCount((count) => count + 1);
      },
    }),
    [inputRef],
  );

  useEffect(() => {
    if (focusRequestCount > 0) scrollIntoView();
  }, [focusRequestCount]);

  useEffect(() => {
    if (!isInputFocused) return;
    scrollIntoView();
    // iOS clamps the offset to the old viewport until the keyboard's animation has ended.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollIntoView());
    return () => subscription.remove();
  }, [isInputFocused, height, scrollToField]);

  return (
    <View
      ref={viewRef}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.field}
    >
      <InputFocusContext value={setIsInputFocused}>{children}</InputFocusContext>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
