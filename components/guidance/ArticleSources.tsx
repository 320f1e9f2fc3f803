import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import type { Article } from '@/lib/guidance/types';

export function ArticleSources({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { formatDate, localize } = useFormat();
  const { openUrl } = useExternalLinks();
  const reviewedOn = t('common.reviewedOn', { date: formatDate(article.reviewedOn) });

  return (
    <Section title={t('guidance.article.sources')} gap="sm">
      {article.sources.map(({ label, url }) =>
        url ? (
          <LinkButton
            key={label.de}
            label={localize(label)}
            trailingIcon="open-in-new"
            onPress={() => openUrl(url)}
          />
        ) : (
          <Text key={label.de} color="onSurfaceVariant">
            {localize(label)}
          </Text>
        ),
      )}
      <Note text={`${reviewedOn}. ${t('guidance.article.disclaimer')}`} />
    </Section>
  );
}
