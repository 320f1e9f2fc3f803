import { useTranslation } from 'react-i18next';

import { HelpLines } from '@/components/guidance/HelpLines';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { SearchState } from '@/hooks/providers/useSearchState';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { findWiderRadiusKm, hasNarrowingFilters } from '@/lib/providers/search';

const PUBLIC_DIRECTORIES = [
  { code: 'vdek', url: 'https://www.pflegelotse.de' },
  { code: 'aok', url: 'https://www.aok-pflegenavigator.de' },
  { code: 'zqp', url: 'https://www.zqp.de/beratung-pflege/' },
] as const;

export function NoResults({ state, isPostcodeKnown }: { state: SearchState; isPostcodeKnown: boolean }) {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const radiusKm = isPostcodeKnown ? findWiderRadiusKm(state.search.radiusKm) : undefined;

  function getAction(): ButtonProps | undefined {
    if (radiusKm) {
      return {
        label: t('providers.empty.widen', { radiusKm }),
        onPress: () => state.updateFilters({ radiusKm }),
      };
    }
    if (!hasNarrowingFilters(state.search)) return undefined;
    return { label: t('providers.empty.clearFilters'), onPress: state.clearNarrowingFilters };
  }

  return (
    <>
      <EmptyState
        icon="map-search-outline"
        title={t('providers.empty.title')}
        text={t('providers.empty.text')}
        action={getAction()}
      />
      <Section title={t('providers.empty.directories')}>
        <List>
          {PUBLIC_DIRECTORIES.map(({ code, url }) => (
            <ListRow
              key={code}
              icon="web"
              tint="visit"
              title={t(`providers.directories.${code}.name`)}
              subtitle={t(`providers.directories.${code}.description`)}
              trailingIcon="open-in-new"
              onPress={() => openUrl(url)}
            />
          ))}
        </List>
      </Section>
      <Section title={t('providers.empty.helpLines')}>
        <HelpLines group="advice" />
      </Section>
    </>
  );
}
