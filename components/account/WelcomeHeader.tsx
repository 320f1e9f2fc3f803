import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LanguageSheet } from '@/components/settings/LanguageSheet';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles } from '@/hooks/useTheme';

export function WelcomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormat();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Row isWrapping>
      <View style={styles.logo}>
        <Icon name="heart" size={20} color="onPrimary" />
      </View>
      <Text variant="section" style={styles.name}>
        {t('common.appName')}
      </Text>
      <LinkButton
        label={LANGUAGE_NAMES[language]}
        trailingIcon="chevron-down"
        onPress={() => setIsLanguageSheetOpen(true)}
      />
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  name: { flexGrow: 1 },
}));
