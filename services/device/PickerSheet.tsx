import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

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
            <Text role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button mode="contained-tonal" {...buttonStyles} onPress={onCancel}>
              {cancelLabel}
            </Button>
            <Button mode="contained" {...buttonStyles} onPress={onConfirm}>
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
  sheet: { width: '100%', maxWidth: 350, maxHeight: '86%', borderRadius: 22, overflow: 'hidden' },
  content: { alignItems: 'center', gap: 12, paddingTop: 20 },
  title: { alignSelf: 'stretch', paddingHorizontal: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 16 },
});

const buttonStyles = StyleSheet.create({
  style: { flexGrow: 1, borderRadius: 14 },
  contentStyle: { minHeight: 52 },
  labelStyle: { marginHorizontal: 12 },
});
