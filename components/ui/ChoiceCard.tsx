import { View } from 'react-native';

import { radius, size, spacing, type TintName } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  tint?: TintName;
  role?: keyof typeof MARKS;
  isSelected: boolean;
  onPress: () => void;
}

/** One answer of a question, as a radio button or a checkbox. */
export function ChoiceCard({ label, description, icon, tint, role = 'radio', isSelected, onPress }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const playTick = useHaptics();
  const mark = MARKS[role][isSelected ? 'selected' : 'unselected'];

  function handlePress() {
    playTick();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isLargeText && styles.tall, isSelected && styles.selected]}
    >
      <View style={isLargeText && styles.tallMark}>
        <Icon name={mark} size={26} color={isSelected ? 'primary' : 'outline'} />
      </View>
      <View style={styles.texts}>
        <Text variant="row">{label}</Text>
        {description ? (
          <Text variant="secondary" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
      {icon && !isLargeText && <IconBadge icon={icon} tint={tint} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button + spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.answer,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  // The card can be taller than the screen, so the mark stays beside the first line.
  tall: { alignItems: 'flex-start' },
  tallMark: { marginTop: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flex: 1, gap: 2 },
}));
