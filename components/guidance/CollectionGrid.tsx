import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ARTICLE_COLLECTIONS, filterByCollection } from '@/lib/guidance/collections';
import type { Article } from '@/lib/guidance/types';

import { CollectionIllustration } from './illustrations/CollectionIllustration';

export function CollectionGrid({ articles }: { articles: readonly Article[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useArticleProgress();
  const isLargeText = useIsLargeText();

  return (
    <Section title={t('guidance.categories')} gap="md">
      <View style={styles.grid}>
        {ARTICLE_COLLECTIONS.map((collection) => (
          <Card
            key={collection}
            onPress={() => navigation.navigate('ArticleCollection', { collection })}
            style={[styles.tile, isLargeText && styles.fullWidthTile]}
          >
            <CollectionIllustration collection={collection} style={styles.illustration} />
            <View style={styles.texts}>
              <Text variant="label">{t(`guidance.collections.${collection}`)}</Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {t('guidance.articleCount', {
                  count: filterByCollection(articles, collection, progress).length,
                })}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: 0, overflow: 'hidden' },
  fullWidthTile: { flexBasis: '100%' },
  illustration: { aspectRatio: 2, borderRadius: 0 },
  texts: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
