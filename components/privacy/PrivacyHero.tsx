import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export function PrivacyHero() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <HeroCard>
      <Row gap="md">
        {!isLargeText && <Icon name="shield-lock" size={size.badge} color="accent" />}
        <Stack gap="xs" style={styles.texts}>
          <Text role="heading" variant="section" color="onHero">
            {t('privacy.hero.title')}
          </Text>
          <Text variant="secondary" color="onHeroVariant">
            {t('privacy.hero.text')}
          </Text>
        </Stack>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
