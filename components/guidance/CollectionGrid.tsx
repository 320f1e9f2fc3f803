import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, size, spacing } from '@/constants/theme';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useCollectionTitle } from '@/hooks/guidance/useCollectionTitle';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ARTICLE_COLLECTIONS, filterByCollection } from '@/lib/guidance/collections';
import type { Article } from '@/lib/guidance/types';

import { CollectionIllustration } from './illustrations/CollectionIllustration';

/** Tiles with a picture each, or compact rows when the text is large. */
export function CollectionGrid({ articles }: { articles: readonly Article[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useArticleProgress();
  const getTitle = useCollectionTitle();
  const isLargeText = useIsLargeText();

  return (
    <Section title={t('guidance.categories')} gap="md">
      <View style={styles.grid}>
        {ARTICLE_COLLECTIONS.map((collection) => (
          <Card
            key={collection}
            onPress={() => navigation.navigate('ArticleCollection', { collection })}
            style={[styles.tile, isLargeText && styles.row]}
          >
            <CollectionIllustration
              collection={collection}
              style={isLargeText ? styles.thumbnail : styles.illustration}
            />
            <View style={isLargeText ? styles.rowTexts : styles.texts}>
              <Text variant="label">{getTitle(collection)}</Text>
              {!isLargeText && (
                <Text variant="secondary" color="onSurfaceVariant">
                  {t('guidance.articleCount', {
                    count: filterByCollection(articles, collection, progress).length,
                  })}
                </Text>
              )}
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
  illustration: { aspectRatio: 2, borderRadius: 0 },
  texts: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  thumbnail: { width: size.button, aspectRatio: 1, borderRadius: radius.answer },
  rowTexts: { flex: 1 },
});
