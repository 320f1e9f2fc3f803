import { useDraftForm } from '@/hooks/forms/useDraftForm';
import type { Profile } from '@/lib/profiles/profile';
import { filterFormSchema, type SearchFilters } from '@/lib/providers/search';

export function useFilterForm(
  profile: Profile,
  filters: SearchFilters,
  onApply: (filters: SearchFilters) => void,
) {
  return useDraftForm({
    draftKey: `providerFilters/${profile.id}`,
    schema: filterFormSchema,
    defaultValues: {
      name: filters.name ?? '',
      postcode: filters.postcode ?? profile.postcode ?? '',
      radiusKm: filters.radiusKm,
      price: filters.price ?? 'any',
      isAvailable: filters.isAvailable,
      isCovered: filters.isCovered,
    },
    onSubmit: async (values) =>
      onApply({ ...values, postcode: values.postcode === profile.postcode ? null : values.postcode }),
  });
}
