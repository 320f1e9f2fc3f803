import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailChangeSheet } from '@/components/account/EmailChangeSheet';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/account/useMe';
import { usePrivacySettings, useSetAppLock, useSetCrashReporting } from '@/hooks/privacy/usePrivacySettings';
import { useAdapters } from '@/hooks/useAdapters';

import { PasswordChangeSheet } from './PasswordChangeSheet';

export function ProtectionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crashReporter } = useAdapters();
  const { isAppLockEnabled, isCrashReportingEnabled } = usePrivacySettings();
  const setAppLock = useSetAppLock();
  const setCrashReporting = useSetCrashReporting();
  const user = useMe().data;
  const [openSheet, setOpenSheet] = useState<'password' | 'email' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('privacy.protection')}>
      <List>
        <SwitchRow
          icon="fingerprint"
          tint="visit"
          title={t('privacy.lock.title')}
          subtitle={t(isAppLockEnabled ? 'privacy.lock.rowEnabled' : 'privacy.lock.row')}
          isOn={isAppLockEnabled}
          onChange={setAppLock.run}
        />
        <ListRow
          icon="cellphone-link"
          tint="visit"
          title={t('privacy.devices.title')}
          subtitle={t('privacy.devices.row')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="key-outline"
          tint="visit"
          title={t('privacy.password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="email-outline"
          tint="visit"
          title={t('privacy.email.title')}
          subtitle={user?.email}
          onPress={() => (user?.emailVerifiedAt ? setOpenSheet('email') : navigation.navigate('VerifyEmail'))}
        />
        {crashReporter.isAvailable && (
          <SwitchRow
            icon="bug-outline"
            tint="neutral"
            title={t('privacy.crashReports.title')}
            subtitle={t('privacy.crashReports.row')}
            isOn={isCrashReportingEnabled}
            onChange={setCrashReporting.run}
          />
        )}
      </List>
      {openSheet === 'password' && <PasswordChangeSheet onClose={closeSheet} />}
      {openSheet === 'email' && <EmailChangeSheet onClose={closeSheet} />}
    </Section>
  );
}
