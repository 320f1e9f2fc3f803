import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useArticles } from '@/hooks/guidance/useLibrary';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { recommendArticle } from '@/lib/guidance/relevance';
import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import { CollectionIllustration } from './illustrations/CollectionIllustration';
import { ReadingTimePill } from './ReadingTimePill';

/** Home's one recommended article, with the reason for it. */
export function RecommendedArticleSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const openTarget = useOpenTarget();
  const recommendation = recommendArticle(useArticles().data ?? [], profile, useArticleProgress());
  if (!recommendation) return null;

  const { article, topic } = recommendation;

  function getReason(): string {
    if (topic) return t('guidance.recommendation.topic', { topic: t(`profiles.topics.${topic}`) });
    const level = getCareLevelNumber(profile.careLevel);
    return level
      ? t('guidance.recommendation.careLevel', { level })
      : t('guidance.recommendation.noCareLevel');
  }

  return (
    <Section
      title={t('guidance.recommendation.title')}
      gap="md"
      action={{
        label: t('common.all'),
        accessibilityLabel: t('guidance.recommendation.all'),
        onPress: () => openTarget({ screen: 'Main', params: { screen: 'Guidance' } }),
      }}
    >
      <Card
        onPress={() => openTarget({ screen: 'Article', params: { slug: article.slug } })}
        style={styles.card}
      >
        <CollectionIllustration collection={article.category} style={styles.illustration} />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="row">{localize(article.title)}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {localize(article.summary)}
          </Text>
          <Row gap="xs" isWrapping style={styles.pills}>
            <Pill label={getReason()} />
            <ReadingTimePill article={article} />
          </Row>
        </Stack>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  illustration: { borderRadius: 0 },
  texts: { padding: spacing.lg },
  pills: { marginTop: spacing.xs },
});
