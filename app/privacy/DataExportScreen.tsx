import { useTranslation } from 'react-i18next';

import { VerificationNotice } from '@/components/account/VerificationNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useMe } from '@/hooks/account/useMe';
import { useExport } from '@/hooks/privacy/useExport';

export function DataExportScreen() {
  const { t } = useTranslation();
  const user = useMe().data;
  const { fileName, result, saveFile, mailLink } = useExport();

  return (
    <Screen
      title={t('privacy.export.title')}
      contentKey={result ?? undefined}
      footer={
        <Stack gap="sm">
          <Button
            icon="tray-arrow-down"
            label={t('privacy.export.save')}
            isLoading={saveFile.isPending}
            onPress={saveFile.run}
          />
          <Button
            icon="email-outline"
            label={t('privacy.export.mail')}
            variant="text"
            isLoading={mailLink.isPending}
            isDisabled={!user?.emailVerifiedAt}
            onPress={mailLink.run}
          />
        </Stack>
      }
    >
      {result ? (
        <EmptyState
          icon={result === 'saved' ? 'file-check-outline' : 'email-check-outline'}
          title={t(`privacy.export.${result}Title`)}
          text={t(`privacy.export.${result}Text`, { fileName, email: user?.email })}
        />
      ) : (
        <EmptyState
          icon="package-variant-closed"
          title={t('privacy.export.heading')}
          text={t('privacy.export.description')}
        />
      )}
      <VerificationNotice />
      <Card>
        <Note icon="code-json" text={t('privacy.export.format')} />
        <Note icon="eye-off-outline" text={t('privacy.export.excluded')} />
        <Note icon="lock-open-variant-outline" text={t('privacy.export.warning')} />
      </Card>
    </Screen>
  );
}
