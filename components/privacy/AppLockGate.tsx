import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { FullScreenState } from '@/components/ui/FullScreenState';
import { useAppLock } from '@/hooks/privacy/useAppLock';
import { useApplyPrivacySettings, usePrivacySettings } from '@/hooks/privacy/usePrivacySettings';
import { useBackHandler } from '@/hooks/useBackHandler';

/** Hides `children`, with their sheets and toasts, while the app is locked. They stay mounted and lose no input. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { status, unlock } = useAppLock(usePrivacySettings().isAppLockEnabled);
  const isHidden = status !== 'unlocked';
  useApplyPrivacySettings();
  useBackHandler(() => BackHandler.exitApp(), status === 'locked');

  useEffect(() => {
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  return (
    <>
      {/* Android would otherwise flatten this view while it is visible, and move its children on locking. */}
      <View aria-hidden={isHidden} collapsable={false} style={[styles.content, isHidden && styles.hidden]}>
        {children}
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <FullScreenState
            icon="lock-outline"
            title={t('privacy.lock.lockedTitle')}
            text={t('privacy.lock.lockedText')}
            action={{ icon: 'fingerprint', label: t('privacy.lock.unlock'), onPress: unlock }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
