import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ConsentCard } from '@/components/privacy/ConsentCard';
import { LinkButton } from '@/components/ui/LinkButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useHealthDataActions } from '@/hooks/privacy/useHealthData';
import { useConsentRecords } from '@/hooks/privacy/usePrivacyQueries';

export function ConsentsScreen({ navigation }: ScreenProps<'Consents'>) {
  const { t } = useTranslation();
  const query = useConsentRecords();
  const { hasHealthConsent } = useHealthConsent();
  const { setConsent } = useHealthDataActions();

  return (
    <Screen title={t('privacy.consents.title')} isRefreshable>
      <QueryBoundary query={query} skeleton={<Skeleton cardHeights={[280, 240]} rowCount={0} />}>
        {(records) => (
          <>
            <ConsentCard
              kind="health"
              records={records}
              wording={t('account.healthConsent.label')}
              explanation={t('account.healthConsent.text')}
            >
              <LinkButton
                icon={hasHealthConsent ? 'close-circle-outline' : 'check-circle-outline'}
                label={t(hasHealthConsent ? 'privacy.consents.withdraw' : 'privacy.consents.grant')}
                onPress={() => setConsent.run(!hasHealthConsent)}
              />
            </ConsentCard>
            <ConsentCard
              kind="privacy"
              records={records}
              wording={t('account.signUp.privacyConsent')}
              explanation={t('privacy.consents.privacyText')}
            >
              <LinkButton
                icon="file-document-outline"
                label={t('account.signUp.readPrivacyNotice')}
                onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
              />
            </ConsentCard>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
