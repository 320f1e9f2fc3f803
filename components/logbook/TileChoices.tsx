import { useWindowDimensions, View } from 'react-native';

import { ChoiceGroup, type ChoiceGroupProps } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const ICON_SIZE = 30;
const MAX_FONT_SCALE = 1.2;
// Below this window width, at the default text size, the five German entry types do not fit into one line.
const MIN_SINGLE_LINE_WIDTH = 375;

interface Props<Value> extends Omit<ChoiceGroupProps<Value>, 'layout'> {
  /** For a scale, which stays in one line. Other tiles are as wide as their labels need. */
  hasEqualWidths?: boolean;
}

/** A few choices, each an icon above a word. With large text they are chips. */
export function TileChoices<Value extends string | number>({ hasEqualWidths, ...groupProps }: Props<Value>) {
  const { label, choices, value, onChange } = groupProps;
  const { tints } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isWrapping = width / fontScale < MIN_SINGLE_LINE_WIDTH && !hasEqualWidths;

  if (isLargeText) return <ChoiceGroup {...groupProps} layout="chips" />;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tiles, isWrapping && styles.wrappingTiles]}>
      {choices.map(({ icon, tint = 'primary', ...choice }) => {
        const isSelected = choice.value === value;
        const selectedColors = {
          borderColor: tints[tint].foreground,
          backgroundColor: tints[tint].background,
        };
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.tile,
              hasEqualWidths && styles.equalTile,
              isWrapping && styles.wrappingTile,
              isSelected && selectedColors,
            ]}
          >
            {icon && <Icon name={icon} size={ICON_SIZE} tint={tint} />}
            <Text variant="tab" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.xs },
  wrappingTiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: size.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.answer,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  equalTile: { flexBasis: 0 },
  wrappingTile: { flexBasis: '30%', paddingVertical: spacing.xs },
}));
