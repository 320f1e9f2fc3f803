import type { TabProps } from '@/app/navigation/types';
import { ProviderSearchView } from '@/components/providers/search/ProviderSearchView';

export function ProvidersScreen({ profile }: TabProps) {
  return <ProviderSearchView profile={profile} />;
}
