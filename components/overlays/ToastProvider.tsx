import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFooterBottomPadding } from '@/components/ui/Footer';
import { Icon } from '@/components/ui/Icon';
import { KeyboardAvoidingFrame } from '@/components/ui/KeyboardAvoidingFrame';
import { RoundButton } from '@/components/ui/RoundButton';
import { contentColumn } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Toast, ToastContext } from '@/hooks/useToast';
import { SetToastInsetsContext, type ToastInsets } from '@/hooks/useToastInset';

const SUCCESS_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 12_000;

/** Shows a toast above the keyboard, and above the footer or tab bar that calls `useToastInset`. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);
  const [insets, setInsets] = useState<ToastInsets>({});
  const bottomInset = Math.max(useFooterBottomPadding(), ...Object.values(insets));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.isError || toast.action ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <SetToastInsetsContext value={setInsets}>{children}</SetToastInsetsContext>
      {/* Always mounted, because it does not notice a keyboard that is already open. */}
      <KeyboardAvoidingFrame hasFooter style={styles.overlay}>
        {toast && (
          <View style={[contentColumn, styles.position]}>
            <ToastView bottomInset={bottomInset} toast={toast} onClose={() => setToast(null)} />
          </View>
        )}
      </KeyboardAvoidingFrame>
    </ToastContext>
  );
}

interface ToastViewProps {
  toast: Toast;
  bottomInset: number;
  onClose: () => void;
}

function ToastView({ toast: { text, isError, action }, bottomInset, onClose }: ToastViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, { marginBottom: bottomInset + spacing.sm }]}
    >
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            color={isError ? 'inverseError' : 'inversePrimary'}
          />
        </View>
      )}
      <View style={styles.texts}>
        <Text color="inverseOnSurface">{text}</Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="button" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <RoundButton
        icon="close"
        label={t('common.dismiss')}
        color="inverseOnSurface"
        isPlain
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  position: { pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.answer,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  icon: { paddingTop: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: size.touchTarget, marginBottom: -spacing.md },
}));
