import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { LetterDocument } from '@/services/api/generated/types.gen';

const COLLAPSED_BLOCK_COUNT = 2;

/** The letter's text on a sheet of paper. A long one is cut short, so that the advice under it is found. */
export function LetterPreview({ document, onEdit }: { document: LetterDocument; onEdit?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(document.body.length <= COLLAPSED_BLOCK_COUNT);
  const blocks = isExpanded ? document.body : document.body.slice(0, COLLAPSED_BLOCK_COUNT);

  return (
    <View style={styles.paper}>
      <View style={styles.header}>
        <Text variant="secondary" accessibilityLanguage="de" style={styles.recipient}>
          {document.recipient.join('\n')}
        </Text>
        {onEdit && (
          <View style={styles.editButton}>
            <LinkButton icon="pencil-outline" label={t('common.edit')} onPress={onEdit} />
          </View>
        )}
      </View>
      <Text variant="secondaryStrong" accessibilityLanguage="de">
        {document.subject}
      </Text>
      <Text variant="secondary" accessibilityLanguage="de">
        {document.salutation}
      </Text>
      {blocks.map(({ style, text }, index) => (
        <Text
          key={index}
          variant={style === 'heading' ? 'secondaryStrong' : 'secondary'}
          accessibilityLanguage="de"
        >
          {style === 'bullet' ? `• ${text}` : text}
        </Text>
      ))}
      {isExpanded ? (
        <View>
          <View style={styles.signatureLine} />
          <Text variant="secondary" color="onSurfaceVariant">
            {t('letters.signature', { signer: document.signature })}
          </Text>
        </View>
      ) : (
        <LinkButton
          label={t('letters.readAll')}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderRadius: radius.paper,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg, marginBottom: spacing.xs },
  recipient: { flexGrow: 1, flexShrink: 1 },
  editButton: { marginTop: -14 },
  signatureLine: { width: '55%', marginTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.outline },
}));
