import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function IntroductionHero() {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Stack gap="sm">
        <Text role="heading" variant="title" color="onHero">
          {t('assessment.intro.title')}
        </Text>
        <Text color="onHeroVariant">{t('assessment.intro.description')}</Text>
      </Stack>
      <Row isWrapping>
        <Pill tint="hero" icon="format-list-checks" label={t('assessment.intro.duration')} />
        <Pill tint="hero" icon="pause" label={t('assessment.intro.pause')} />
      </Row>
    </HeroCard>
  );
}
