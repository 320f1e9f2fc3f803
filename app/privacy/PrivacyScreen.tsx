import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { PrivacyHero } from '@/components/privacy/PrivacyHero';
import { ProtectionSection } from '@/components/privacy/ProtectionSection';
import { RightsSection } from '@/components/privacy/RightsSection';
import { SharingSection } from '@/components/privacy/SharingSection';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveProfile, useProfiles } from '@/hooks/profiles/useProfiles';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  // Archived profiles are included, because their members still see them.
  const profiles = useProfiles().data ?? [];
  const [selectedId, setSelectedId] = useState(useActiveProfile()?.id);
  const profile = profiles.find(({ id }) => id === selectedId) ?? profiles[0];

  return (
    <Screen title={t('settings.privacy')} isRefreshable>
      <PrivacyHero />
      {profiles.length > 1 && (
        <ChipScroller>
          {profiles.map(({ id, displayName }) => (
            <Chip
              key={id}
              role="radio"
              label={displayName}
              isSelected={id === profile?.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipScroller>
      )}
      {profile && <SharingSection key={profile.id} profile={profile} />}
      <RightsSection profile={profile} />
      <ProtectionSection />
      <Section title={t('privacy.information')}>
        <List>
          <ListRow
            icon="file-sign"
            tint="note"
            title={t('privacy.consents.title')}
            subtitle={t('privacy.consents.row')}
            onPress={() => navigation.navigate('Consents')}
          />
          <ListRow
            icon="file-lock-outline"
            tint="note"
            title={t('privacy.consents.kinds.privacy')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </List>
      </Section>
    </Screen>
  );
}
