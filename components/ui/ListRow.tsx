import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing, type TintName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon badge, for instance with an avatar. Large text leaves out both. */
  leading?: ReactNode;
  /** A value at the right, in place of the chevron. It moves under the title when the text is large. */
  value?: ReactNode;
  /** Replaces the chevron, as for a link that leaves the app. */
  trailingIcon?: IconName;
  /** Set on a row that shows or hides the content under it. */
  isExpanded?: boolean;
  /** A control of its own at the right, outside the pressable area. */
  action?: ReactNode;
  /** Further content under the subtitle, such as pills. */
  children?: ReactNode;
  onPress?: () => void;
}

function getChevron(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  leading,
  value,
  isExpanded,
  trailingIcon = getChevron(isExpanded),
  action,
  children,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <IconBadge icon={icon} tint={tint} />))}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isLargeText && value}
      </View>
      {!isLargeText && value}
      {onPress && !value && !action && <Icon name={trailingIcon} color="outline" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget + spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
