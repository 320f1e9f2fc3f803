import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { LegalSection } from '@/components/legal/LegalSection';
import { OperatorDetails } from '@/components/legal/OperatorDetails';
import { HeroCard } from '@/components/ui/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { page } = route.params;
  const { heading, summary, sections } = t(`legal.${page}`, { returnObjects: true });

  return (
    <Screen title={t(`legal.titles.${page}`)}>
      <HeroCard>
        <Stack gap="xs">
          <Text role="heading" variant="headline" color="onHero">
            {heading}
          </Text>
          <Text color="onHeroVariant">{summary}</Text>
        </Stack>
      </HeroCard>
      {page === 'imprint' && <OperatorDetails page={page} />}
      {Object.entries(sections).map(([name, section]) => (
        <LegalSection key={name} name={name} {...section} />
      ))}
      {page !== 'imprint' && <OperatorDetails page={page} />}
    </Screen>
  );
}
