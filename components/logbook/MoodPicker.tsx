import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Mood, MOODS } from '@/lib/logbook/entryForm';

import { MOOD_ICONS } from './badges';

interface Props {
  label: string;
  value: number | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const choices = MOODS.map((mood) => ({
    value: mood,
    label: t(`logbook.moods.${mood}`),
    icon: MOOD_ICONS[mood],
  }));

  if (isLargeText) {
    return (
      <ChoiceGroup
        label={label}
        layout="chips"
        choices={choices}
        value={value as Mood | null}
        onChange={onChange}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.faces}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[styles.face, choice.value === value && styles.selected]}
        >
          <Icon name={choice.icon} size={32} tint="mood" />
          <Text variant="tab" color="onSurfaceVariant" isCentered>
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  faces: { flexDirection: 'row', gap: spacing.xs },
  face: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.answer,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tints.mood.foreground, backgroundColor: tints.mood.background },
}));
