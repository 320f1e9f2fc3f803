import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { usePostcodeForm } from '@/hooks/providers/usePostcodeForm';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';

/** Saves the postcode in the profile, because a filter lasts only until the app restarts. */
export function PostcodeSheet({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const { t } = useTranslation();
  const form = usePostcodeForm(profile, onClose);
  return (
    <FormSheet
      title={t('providers.search.postcodeTitle', getPersonOptions(profile))}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="postcode"
        kind="postcode"
        label={t('providers.filters.postcode')}
        hint={t('providers.search.postcodeHint')}
      />
    </FormSheet>
  );
}
