import { useTranslation } from 'react-i18next';

import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { useProviderWithFallback } from '@/hooks/providers/useShortlist';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { Provider } from '@/lib/providers/types';

import { ProviderPills } from '../ProviderPills';
import { ShortlistButton } from '../ShortlistButton';
import { AboutSection } from './AboutSection';
import { ChecklistCard } from './ChecklistCard';
import { OfferCard } from './OfferCard';
import { TrustSection } from './TrustSection';

interface Props {
  profile: Profile;
  providerId: string;
  distanceMeters: number | null;
}

export function ProviderDetail({ profile, providerId, distanceMeters }: Props) {
  const { t } = useTranslation();
  const query = useProviderWithFallback(profile, providerId);
  return (
    <Screen
      title={t('providers.detail.title')}
      actions={query.data && <ShortlistButton profile={profile} provider={query.data} />}
      isRefreshable
    >
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[220, 260]} rowCount={2} />}>
        {(provider) => (
          <>
            <ProviderHero provider={provider} distanceMeters={distanceMeters} />
            {getCapabilities(profile).canManage &&
              provider.categories.map((category) => (
                <ChecklistCard
                  key={category}
                  profile={profile}
                  providerId={providerId}
                  category={category}
                  showsCategory={provider.categories.length > 1}
                />
              ))}
            <Offers profile={profile} provider={provider} />
            {provider.isActive && <TrustSection provider={provider} />}
            <AboutSection provider={provider} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ProviderHero({ provider, distanceMeters }: { provider: Provider; distanceMeters: number | null }) {
  const { t } = useTranslation();
  const { getDistanceText } = useProviderTexts();
  const { callPhoneNumber } = useExternalLinks();
  const details = [
    ...provider.categories.map((category) => t(`providers.categories.${category}`)),
    ...(distanceMeters === null ? [] : [getDistanceText(distanceMeters)]),
  ];
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="secondaryStrong" color="onHeroVariant">
          {details.join(' · ')}
        </Text>
        <Text role="heading" variant="headline" color="onHero">
          {provider.name}
        </Text>
        <Text selectable color="onHeroVariant">
          {`${provider.street}, ${provider.postcode}\u00a0${provider.city}`}
        </Text>
      </Stack>
      {provider.isActive && <ProviderPills provider={provider} />}
      <Button
        icon="phone"
        variant="onHero"
        label={t('providers.detail.call', { phoneNumber: formatPhoneNumber(provider.phone) })}
        onPress={() => callPhoneNumber(provider.phone)}
      />
    </HeroCard>
  );
}

function Offers({ profile, provider }: { profile: Profile; provider: Provider }) {
  const { t } = useTranslation();
  if (provider.offers.length === 0) {
    return <Notice title={t('providers.detail.retiredTitle')} text={t('providers.detail.retiredText')} />;
  }
  return (
    <Section title={t('providers.detail.offers')} gap="md">
      {provider.offers.map((offer) => (
        <OfferCard key={offer.id} profile={profile} provider={provider} offer={offer} />
      ))}
      {!getCapabilities(profile).canManage && (
        <Note icon="lock-outline" text={t('providers.detail.ownerOnly')} />
      )}
      {provider.hasCareContract && <GlossaryLink code="investment_costs" />}
    </Section>
  );
}
