import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { List } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFilterForm } from '@/hooks/providers/useFilterForm';
import type { SearchState } from '@/hooks/providers/useSearchState';
import type { Profile } from '@/lib/profiles/profile';
import { RADII_KM } from '@/lib/providers/search';

const SWITCH_NAMES = ['isAvailable', 'isCovered'] as const;
const PRICES = ['any', 'free', 'paid'] as const;

interface Props {
  profile: Profile;
  state: SearchState;
  onClose: () => void;
}

export function FilterSheet({ profile, state, onClose }: Props) {
  const { t } = useTranslation();
  const form = useFilterForm(profile, state.search, (filters) => {
    state.updateFilters(filters);
    onClose();
  });
  const { control } = form;

  function discardAndClose() {
    form.discardDraft();
    onClose();
  }

  return (
    <FormSheet
      title={t('providers.filters.open')}
      form={form}
      submitLabel={t('providers.filters.apply')}
      onClose={discardAndClose}
    >
      <TextField control={control} name="postcode" kind="postcode" label={t('providers.filters.postcode')} />
      <ChoiceField
        control={control}
        name="radiusKm"
        layout="chips"
        label={t('providers.filters.radius')}
        choices={RADII_KM.map((value) => ({ value, label: `${value}\u00a0km` }))}
      />
      <List>
        {SWITCH_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                title={t(`providers.filters.${name}`)}
                subtitle={t(`providers.filters.${name}Hint`)}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </List>
      <ChoiceField
        control={control}
        name="price"
        layout="chips"
        label={t('providers.filters.price')}
        choices={PRICES.map((value) => ({ value, label: t(`providers.filters.prices.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        kind="name"
        icon="magnify"
        label={t('providers.filters.name')}
        enterKeyHint="search"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
