import { createContext, useCallback, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { getRevealingOffset } from '@/lib/navigation/scrollOffset';

/** Scrolls `field` into view. The function is replaced whenever the viewport's height changes. */
export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

/** A scroll view whose form fields can scroll themselves into view. */
export function FieldScrollView({ contentContainerStyle, children, ...props }: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const scrollToField = useCallback(
    (field: View) => {
      if (!contentRef.current || viewportHeight === 0) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = getRevealingOffset(
          { top: top - spacing.sm, height: height + 2 * spacing.sm },
          { top: offsetRef.current, height: viewportHeight },
        );
        if (offset !== offsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
