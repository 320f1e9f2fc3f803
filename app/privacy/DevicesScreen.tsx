import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useSignOutDevices } from '@/hooks/privacy/useAccessActions';
import { useDayPhrase } from '@/hooks/privacy/useDayPhrase';
import { useDevices } from '@/hooks/privacy/usePrivacyQueries';
import type { DevicePublic } from '@/services/api/generated/types.gen';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  const signOut = useSignOutDevices();
  const deviceCount = query.data?.length ?? 0;

  return (
    <Screen
      title={t('privacy.devices.title')}
      isRefreshable
      footer={
        deviceCount > 1 && (
          <Button
            icon="logout"
            label={t('privacy.devices.signOutOthers')}
            variant="tonal"
            isLoading={signOut.isPending}
            onPress={signOut.run}
          />
        )
      }
    >
      <Heading title={t('privacy.devices.heading')} description={t('privacy.devices.description')} />
      <QueryBoundary query={query}>
        {(devices) => (
          <Card isCompact>
            <List>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} onSignOut={() => signOut.run(device)} />
              ))}
            </List>
          </Card>
        )}
      </QueryBoundary>
      {deviceCount === 1 && <Note icon="shield-check-outline" text={t('privacy.devices.onlyThis')} />}
    </Screen>
  );
}

function DeviceRow({ device, onSignOut }: { device: DevicePublic; onSignOut: () => void }) {
  const { t } = useTranslation();
  const getDayPhrase = useDayPhrase();
  const name = device.deviceName;
  const signedInText = t('privacy.devices.signedIn', { day: getDayPhrase(device.signedInAt) });

  if (device.isCurrent) {
    return (
      <ListRow icon="cellphone-check" title={name} subtitle={signedInText}>
        <Pill label={t('privacy.devices.current')} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="cellphone"
      tint="visit"
      title={name}
      subtitle={t('privacy.devices.lastUsed', { day: getDayPhrase(device.lastUsedAt) })}
    >
      <LinkButton
        icon="logout"
        label={t('settings.signOut')}
        accessibilityLabel={t('privacy.devices.signOut', { name })}
        onPress={onSignOut}
      />
    </ListRow>
  );
}
