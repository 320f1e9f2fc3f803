import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles } from '@/hooks/useTheme';
import type { AssessmentModule } from '@/lib/assessment/types';

/** Says what a module covers, and answers all of it with "no help needed". */
export function NoHelpShortcut({ module, onPress }: { module: AssessmentModule; onPress: () => void }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.shortcut}>
      <Stack gap="xs" style={styles.texts}>
        <Text variant="bodyStrong" color="primary">
          {t('assessment.question.noHelpNeeded')}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {fillPlaceholders(localize(module.hint))}
        </Text>
      </Stack>
      <Icon name="chevron-double-right" color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.answer,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  texts: { flex: 1 },
}));
