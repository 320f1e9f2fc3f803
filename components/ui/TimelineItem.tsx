import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing, type TintName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';

const MARKER_SIZE = 32;

interface Props {
  /** `done` shows a green tick, `current` a ringed icon, and `plain` the icon on its tint. */
  status?: 'done' | 'current' | 'plain';
  icon?: IconName;
  tint?: TintName;
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineItem({
  status = 'plain',
  icon = 'circle-small',
  tint = 'neutral',
  isLast,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        {status === 'plain' && <IconBadge icon={icon} tint={tint} size={MARKER_SIZE} isRound />}
        {status === 'done' && (
          <View style={[styles.marker, styles.doneMarker]}>
            <Icon name="check" size={20} color="onPrimary" />
          </View>
        )}
        {status === 'current' && (
          <View style={[styles.marker, styles.currentMarker]}>
            <Icon name={icon} size={18} tint="task" />
          </View>
        )}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.round,
  },
  doneMarker: { backgroundColor: colors.primary },
  currentMarker: {
    borderWidth: 2,
    borderColor: tints.task.foreground,
    backgroundColor: tints.task.background,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1, gap: 2, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
}));
