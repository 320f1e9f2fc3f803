import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/hooks/profiles/useProfiles';
import type { ArticleCollection } from '@/lib/guidance/types';
import { getPersonOptions } from '@/lib/profiles/profile';

/** The caregivers' category has another title on the user's own profile. */
export function useCollectionTitle(): (collection: ArticleCollection) => string {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  return (collection) =>
    t(`guidance.collections.${collection}`, { ...(profile && getPersonOptions(profile)) });
}
