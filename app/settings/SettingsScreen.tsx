import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { LEGAL_PAGES } from '@/components/legal/LegalLinks';
import { AccountCard } from '@/components/settings/AccountCard';
import { LANGUAGE_NAMES, LanguageSheet } from '@/components/settings/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { useFormat } from '@/hooks/useFormat';

const LEGAL_ICONS = {
  privacy: 'file-lock-outline',
  imprint: 'information-outline',
  accessibility: 'human',
} as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const signOut = useSignOut();
  const profileNames = useUnarchivedProfiles().map(({ displayName }) => displayName);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <AccountCard />
      <VerificationNotice />
      <Section title={t('settings.app')}>
        <List>
          <ListRow
            icon="account-heart-outline"
            title={t('profiles.list.title')}
            subtitle={profileNames.join(', ')}
            onPress={() => navigation.navigate('Profiles')}
          />
          <ListRow
            icon="shield-lock-outline"
            tint="note"
            title={t('settings.privacy')}
            subtitle={t('settings.privacyDescription')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="bell-outline"
            tint="task"
            title={t('application.reminders.title')}
            subtitle={t('settings.notificationsDescription')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="translate"
            tint="visit"
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        </List>
      </Section>
      <Section title={t('settings.about')}>
        <List>
          <ListRow
            icon="phone-outline"
            tint="health"
            title={t('guidance.help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          {LEGAL_PAGES.map((page) => (
            <ListRow
              key={page}
              icon={LEGAL_ICONS[page]}
              tint="neutral"
              title={t(`legal.titles.${page}`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </List>
      </Section>
      <Button
        icon="logout"
        label={t('settings.signOut')}
        variant="tonal"
        isLoading={signOut.isPending}
        onPress={signOut.run}
      />
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}
