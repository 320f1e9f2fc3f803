import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useOperator } from '@/hooks/useOperator';

import type { LegalPage } from './LegalLinks';

export function OperatorDetails({ page }: { page: LegalPage }) {
  const { t } = useTranslation();
  const query = useOperator();
  const { openUrl, callPhoneNumber } = useExternalLinks();
  const isPrivacyPage = page === 'privacy';

  return (
    <Section title={t('legal.contact.operator')}>
      <QueryBoundary query={query}>
        {(operator) => {
          const email = isPrivacyPage ? operator.privacyEmail : operator.email;
          const details = [
            `${operator.street}, ${operator.postcode} ${operator.city}`,
            t('legal.contact.representedBy', { name: operator.representedBy }),
            operator.registerEntry,
          ];
          return (
            <List>
              <ListRow icon="hand-heart-outline" title={operator.name} subtitle={details.join('\n')} />
              <ListRow
                icon="email-outline"
                tint="visit"
                title={email}
                subtitle={t(isPrivacyPage ? 'legal.contact.privacy' : 'legal.contact.email')}
                onPress={() => openUrl(`mailto:${email}`)}
              />
              <ListRow
                icon="phone-outline"
                tint="task"
                title={operator.phone}
                subtitle={t('legal.contact.phone')}
                onPress={() => callPhoneNumber(operator.phone)}
              />
              {isPrivacyPage && (
                <ListRow
                  icon="scale-balance"
                  tint="note"
                  title={operator.supervisoryAuthority}
                  subtitle={t('legal.contact.authority')}
                />
              )}
            </List>
          );
        }}
      </QueryBoundary>
    </Section>
  );
}
