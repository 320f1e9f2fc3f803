import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';

export const LEGAL_PAGES = ['privacy', 'imprint', 'accessibility'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Touchable key={page} onPress={() => navigation.navigate('Legal', { page })} style={styles.link}>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
            {t(`legal.titles.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
  link: { justifyContent: 'center', minHeight: size.touchTarget },
  label: { textDecorationLine: 'underline' },
});
