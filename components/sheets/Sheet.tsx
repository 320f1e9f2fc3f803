import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSheetCovered } from '@/components/overlays/SheetHost';
import { FieldScrollView } from '@/components/ui/FieldScrollView';
import { Footer, InlineFooter } from '@/components/ui/Footer';
import { KeyboardAvoidingFrame } from '@/components/ui/KeyboardAvoidingFrame';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, size, spacing } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDragToClose } from '@/hooks/useDragToClose';
import { useIsFooterSticky } from '@/hooks/useIsFooterSticky';
import { createThemedStyles } from '@/hooks/useTheme';

const SLIDE_DISTANCE = 120;

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted and its screen has the focus. Its children render outside the
 * screen's route context.
 */
export function Sheet(props: SheetProps) {
  const isScreenFocused = useIsFocused();
  // A keyboard that is already open would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (!isScreenFocused) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();
  const hasStickyFooter = useIsFooterSticky() && Boolean(footer);
  const openFraction = useAnimatedTarget(1, { durationMs: 220, useNativeDriver: true });
  const slideOffset = openFraction.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const { dragOffset, handleProps } = useDragToClose(onClose);
  const transform = [{ translateY: slideOffset }, { translateY: dragOffset }];
  useBackHandler(onClose);
  // The sheet is no native modal, so no screen reader announces it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <KeyboardAvoidingFrame
      aria-hidden={isCovered}
      collapsable={false}
      hasFooter={hasStickyFooter}
      style={styles.overlay}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { marginTop: insets.top + spacing.xl, transform }]}
      >
        <View {...handleProps}>
          <View style={styles.handle} />
          <Row gap="md" style={styles.header}>
            <Text role="heading" variant="headline" maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
        </View>
        <FieldScrollView
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (hasStickyFooter ? 0 : insets.bottom) },
          ]}
        >
          {children}
          {footer && !hasStickyFooter && <InlineFooter>{footer}</InlineFooter>}
        </FieldScrollView>
        {hasStickyFooter && <Footer>{footer}</Footer>}
      </Animated.View>
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.maxContentWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
