import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/sheets/FieldFrame';
import { InputBox } from '@/components/sheets/InputBox';
import { Text } from '@/components/ui/Text';
import { size, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { formatEuroInput } from '@/lib/format/formatters';
import { parseEuro } from '@/lib/input/parsers';

const STEP_CENTS = 100;

/** An empty field is no cost. */
export function parseCost(text: string) {
  return parseEuro(text.trim() || '0');
}

interface Props {
  label: string;
  hint: string;
  maximumCents: number;
  text: string;
  onChangeText: (text: string) => void;
}

/** A monthly cost that can be typed, also above `maximumCents`, or dragged. */
export function CostSlider({ label, hint, maximumCents, text, onChangeText }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEuro } = useFormat();
  const { value = 0, error } = parseCost(text);
  const sliderCents = Math.min(value, maximumCents);
  return (
    <FieldFrame label={label} hint={hint} errorCode={error}>
      <InputBox
        label={label}
        inputMode="decimal"
        placeholder="0"
        value={text}
        onChangeText={onChangeText}
        hasError={error !== undefined}
        trailing={<Text style={styles.unit}>€</Text>}
      />
      <Slider
        aria-label={t('benefits.combination.slider', { label })}
        aria-valuemin={0}
        aria-valuemax={maximumCents}
        aria-valuenow={sliderCents}
        aria-valuetext={formatEuro(value)}
        maximumValue={maximumCents}
        step={STEP_CENTS}
        value={sliderCents}
        onValueChange={(cents) => onChangeText(formatEuroInput(Math.round(cents) || null))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        tapToSeek
        style={styles.slider}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touchTarget },
  unit: { paddingRight: spacing.md },
});
