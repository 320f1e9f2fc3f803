import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Stack';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import type { SearchState } from '@/hooks/providers/useSearchState';
import { useToday } from '@/hooks/useToday';
import { findBenefit } from '@/lib/benefits/rules';
import { hasNarrowingFilters } from '@/lib/providers/search';
import { PROVIDER_CATEGORIES } from '@/lib/providers/types';

export function FilterChips({ state, onOpenFilters }: { state: SearchState; onOpenFilters: () => void }) {
  const { t } = useTranslation();
  const selected = state.search.category;
  // The selected category comes first, so that it is visible when another screen has chosen it.
  const categories = [...new Set([...(selected ? [selected] : []), ...PROVIDER_CATEGORIES])];

  return (
    <Stack gap="sm">
      <ChipScroller key={selected}>
        <Chip role="button" icon="tune-variant" label={t('providers.filters.open')} onPress={onOpenFilters} />
        {categories.map((category) => (
          <Chip
            key={category}
            label={t(`providers.categories.${category}`)}
            isSelected={category === selected}
            onPress={() => state.setCategory(category === selected ? null : category)}
          />
        ))}
      </ChipScroller>
      {hasNarrowingFilters(state.search) && <ActiveFilters state={state} />}
    </Stack>
  );
}

function ActiveFilters({ state: { search, updateFilters, clearBenefitCode } }: { state: SearchState }) {
  const { t } = useTranslation();
  const rules = useBenefitRules().data;
  const today = useToday();
  const benefit = rules && search.benefitCode ? findBenefit(rules, search.benefitCode, today) : undefined;
  const renderChip = (label: string, clearFilter: () => void) => (
    <Chip icon="close" label={label} isSelected onPress={clearFilter} />
  );

  return (
    <Row isWrapping>
      {search.name !== null &&
        renderChip(t('providers.filters.nameChip', { name: search.name }), () =>
          updateFilters({ name: null }),
        )}
      {search.isAvailable &&
        renderChip(t('providers.filters.isAvailable'), () => updateFilters({ isAvailable: false }))}
      {search.isCovered &&
        renderChip(t('providers.filters.isCovered'), () => updateFilters({ isCovered: false }))}
      {search.price &&
        renderChip(t(`providers.filters.prices.${search.price}`), () => updateFilters({ price: null }))}
      {search.benefitCode !== null &&
        renderChip(benefit?.officialName ?? t('providers.filters.isCovered'), clearBenefitCode)}
    </Row>
  );
}
