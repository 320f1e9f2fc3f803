import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFunding } from '@/hooks/providers/useFunding';
import { useShortlist } from '@/hooks/providers/useShortlist';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { Profile } from '@/lib/profiles/profile';
import { listComparableCategories } from '@/lib/providers/comparison';
import { type Provider, PROVIDER_CATEGORIES, type ProviderCategory } from '@/lib/providers/types';

import { ProviderRow } from './ProviderRow';

export function Shortlist({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const shortlistQuery = useShortlist(profile);
  return (
    <Screen title={t('providers.shortlist.title')} isRefreshable>
      <QueryBoundary query={shortlistQuery}>
        {(shortlist) =>
          shortlist.length === 0 ? (
            <ShortlistPrompt title={t('providers.shortlist.emptyTitle')} />
          ) : (
            PROVIDER_CATEGORIES.map((category) => (
              <CategorySection key={category} profile={profile} shortlist={shortlist} category={category} />
            ))
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

/** Explains how to shortlist providers, and leads to the search. */
export function ShortlistPrompt({ title, category }: { title: string; category?: ProviderCategory }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  return (
    <EmptyState
      icon="bookmark-outline"
      title={title}
      text={t('providers.shortlist.emptyText')}
      action={{
        label: t('providers.findProviders'),
        onPress: () => openTarget({ screen: 'Main', params: { screen: 'Providers', params: { category } } }),
      }}
    />
  );
}

interface SectionProps {
  profile: Profile;
  shortlist: Provider[];
  category: ProviderCategory;
}

function CategorySection({ profile, shortlist, category }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const funding = useFunding(profile).data;
  const providers = shortlist.filter((provider) => provider.categories.includes(category));
  if (providers.length === 0) return null;

  return (
    <Section title={t(`providers.categories.${category}`)}>
      <List>
        {providers.map((provider) => (
          <ProviderRow
            key={provider.id}
            profile={profile}
            provider={{ ...provider, offers: provider.offers.filter((offer) => offer.category === category) }}
            funding={funding}
          />
        ))}
      </List>
      {listComparableCategories(shortlist).includes(category) && (
        <Button
          icon="compare-horizontal"
          variant="tonal"
          label={t('providers.comparison.open')}
          onPress={() => navigation.navigate('ProviderComparison', { profileId: profile.id, category })}
        />
      )}
    </Section>
  );
}
