import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { contentColumn } from '@/components/ui/ScreenBody';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Toast, ToastContext } from '@/hooks/useToast';

const SUCCESS_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 12_000;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs = toast.isError || toast.action ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Sits under the header, where neither the keyboard nor a footer covers it, and it covers no button. */
function ToastView({ toast: { text, isError, action }, onClose }: { toast: Toast; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + size.touchTarget + spacing.gutter;

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[contentColumn, styles.position, { top }]}>
      <View role={isError ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.icon}>
          <Icon name={isError ? 'alert-circle-outline' : 'check-circle'} color="inversePrimary" />
        </View>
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
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', pointerEvents: 'box-none' },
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
