import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

import { radius, size, spacing, typography } from '@/constants/theme';

// The calendar does not grow with the text, and needs most of a small phone's height.
const MAX_LABEL_SCALE = 1.4;

interface PickerSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** The modal frame for a picker that has no dialog of its own. */
export function PickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps) {
  const { colors } = useTheme();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={[styles.sheet, { backgroundColor: colors.surface }]} onAccessibilityEscape={onCancel}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text role="heading" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              mode="contained"
              buttonColor={colors.primaryContainer}
              textColor={colors.primary}
              {...buttonProps}
              onPress={onCancel}
            >
              {cancelLabel}
            </Button>
            <Button mode="contained" {...buttonProps} onPress={onConfirm}>
              {confirmLabel}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // No horizontal padding: the iOS calendar needs 320 points, the full width of the smallest phone.
  sheet: { width: '100%', maxWidth: 350, maxHeight: '86%', borderRadius: radius.card, overflow: 'hidden' },
  content: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.gutter },
  title: { ...typography.headline, alignSelf: 'stretch', paddingHorizontal: spacing.gutter },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg },
});

const buttonProps = {
  maxFontSizeMultiplier: MAX_LABEL_SCALE,
  style: { flexGrow: 1, borderRadius: radius.control },
  contentStyle: { minHeight: size.button },
  labelStyle: { ...typography.button, marginHorizontal: spacing.md },
};
