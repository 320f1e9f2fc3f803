import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useFormat } from '@/hooks/useFormat';
import { countDoneSteps, findArticleToContinue, isStepDone } from '@/lib/guidance/progress';
import type { Article } from '@/lib/guidance/types';

export function ContinueCard({ articles }: { articles: readonly Article[] }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const navigation = useNavigation();
  const fillFigures = useFigureFiller();
  const progress = useArticleProgress();
  const article = findArticleToContinue(articles, progress);
  const nextStep = article?.steps.find((step) => !isStepDone(article, step.n, progress));
  if (!article || !nextStep) return null;

  const done = countDoneSteps(article, progress);
  const total = article.steps.length;
  return (
    <Card onPress={() => navigation.navigate('Article', { slug: article.slug })}>
      <Row>
        <Stack gap="xs" style={styles.texts}>
          <Text variant="secondaryStrong" color="primary">
            {t('guidance.continue.title')} · {t('guidance.stepsDone', { done, total })}
          </Text>
          <Text variant="row">{localize(article.title)}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {t('guidance.continue.nextStep', { step: fillFigures(localize(nextStep.text)) })}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="outline" />
      </Row>
      <ProgressBar fraction={done / total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
