import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useArticleProgress, useProgressActions } from '@/hooks/guidance/useArticleProgress';
import { useFigureFiller } from '@/hooks/guidance/useFigureFiller';
import { useFormat } from '@/hooks/useFormat';
import { countDoneSteps, isFinished, isStepDone } from '@/lib/guidance/progress';
import type { Article } from '@/lib/guidance/types';

/** Progress belongs to an account, so a guest sees the steps without checkboxes. */
export function StepList({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const fillFigures = useFigureFiller();
  const isSignedIn = useIsSignedIn();
  const progress = useArticleProgress();
  const { setStepDone } = useProgressActions();
  const done = countDoneSteps(article, progress);
  const total = article.steps.length;
  if (total === 0) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        {t('guidance.article.steps')}
      </Text>
      {isSignedIn && (
        <Stack gap="xs">
          <ProgressBar fraction={done / total} />
          <Text variant="secondary" color="onSurfaceVariant">
            {t('guidance.stepsDone', { done, total })}
          </Text>
        </Stack>
      )}
      <List>
        {article.steps.map((step, index) => (
          <StepRow
            key={step.n}
            number={index + 1}
            text={fillFigures(localize(step.text))}
            isDone={isStepDone(article, step.n, progress)}
            onChange={isSignedIn ? (isDone) => setStepDone(article.id, step.n, isDone) : undefined}
          />
        ))}
      </List>
      {isFinished(article, progress) && (
        <Notice icon="check-circle-outline" tint="primary" text={t('guidance.article.allDone')} />
      )}
    </Card>
  );
}

interface StepRowProps {
  number: number;
  text: string;
  isDone: boolean;
  onChange: ((isDone: boolean) => void) | undefined;
}

function StepRow({ number, text, isDone, onChange }: StepRowProps) {
  const { t } = useTranslation();
  const content = (
    <>
      <Text variant="button" color="primary" style={styles.number}>
        {number}
      </Text>
      <Text color={isDone ? 'onSurfaceVariant' : 'onSurface'} style={styles.text}>
        {text}
      </Text>
    </>
  );
  if (!onChange) return <Stack style={styles.row}>{content}</Stack>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('guidance.article.step', { number, text })}
      onPress={() => onChange(!isDone)}
      style={styles.row}
    >
      {content}
      <Icon
        name={isDone ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isDone ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingVertical: spacing.md,
  },
  number: { minWidth: spacing.md },
  text: { flex: 1 },
});
