import { StyleSheet, View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  title?: string;
  icon?: IconName;
  /** `task` warns or asks for an action, `primary` is good news or an offer, and `neutral` only informs. */
  tint?: 'task' | 'primary' | 'neutral';
  action?: { label: string; onPress: () => void };
}

/** A tinted box for something that the user should not overlook. */
export function Notice({ text, title, icon = 'information-outline', tint = 'task', action }: Props) {
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const actionTint = tint === 'neutral' ? 'primary' : tint;
  return (
    <View
      style={[styles.notice, !isLargeText && styles.horizontal, { backgroundColor: tints[tint].background }]}
    >
      <Icon name={icon} size={22} tint={tint} />
      <View style={[styles.texts, !isLargeText && styles.fill]}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text>{text}</Text>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" tint={actionTint} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-right" size={20} tint={actionTint} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { columnGap: spacing.md, rowGap: spacing.xs, padding: spacing.lg, borderRadius: radius.answer },
  horizontal: { flexDirection: 'row' },
  texts: { gap: 2 },
  fill: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.touchTarget,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
