import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { useShortlistToggle } from '@/hooks/providers/useShortlist';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import type { ProviderSummary } from '@/lib/providers/types';

interface Props {
  profile: Profile;
  provider: ProviderSummary;
  isPlain?: boolean;
}

export function ShortlistButton({ profile, provider: { id, name }, isPlain }: Props) {
  const { t } = useTranslation();
  const { isShortlisted, isPending, toggleShortlisted } = useShortlistToggle(profile, id);
  if (!getCapabilities(profile).canManage) return null;
  return (
    <RoundButton
      icon={isShortlisted || isPending ? 'bookmark' : 'bookmark-outline'}
      color={isShortlisted && !isPending ? 'primary' : 'outline'}
      label={t(isShortlisted ? 'providers.shortlist.remove' : 'providers.shortlist.add', { name })}
      isPlain={isPlain}
      onPress={toggleShortlisted}
    />
  );
}
