import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlossaryLink } from '@/components/guidance/GlossaryLink';
import { BulletItem } from '@/components/ui/BulletItem';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import { useFormat } from '@/hooks/useFormat';
import type { Benefit } from '@/lib/benefits/types';
import { splitSentences } from '@/lib/format/sentences';

/** What a benefit is for, its conditions, the steps to get it, and what the law leaves open. */
export function BenefitExplanation({ benefit, hasSteps = true }: { benefit: Benefit; hasSteps?: boolean }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const getText = (text: Benefit['description']) => fillPlaceholders(localize(text));

  return (
    <>
      <View>
        <Text variant="reading">{getText(benefit.description)}</Text>
        <GlossaryLink code={benefit.code} />
      </View>
      {hasSteps && (
        <Section title={t('benefits.detail.howTo')} gap="sm">
          <Card>
            {benefit.howTo.map((step, index) => (
              <Row key={step.de} style={styles.step}>
                {benefit.howTo.length > 1 && (
                  <Text variant="button" color="primary" isCentered style={styles.stepNumber}>
                    {index + 1}
                  </Text>
                )}
                <Text style={styles.stepText}>{getText(step)}</Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('benefits.detail.conditions')} gap="sm">
        <Card>
          {splitSentences(getText(benefit.conditions)).map((sentence) => (
            <BulletItem key={sentence} text={sentence} />
          ))}
        </Card>
      </Section>
      {benefit.openQuestion && (
        <Notice
          icon="help-circle-outline"
          tint="neutral"
          title={t('benefits.detail.openQuestion')}
          text={getText(benefit.openQuestion)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { minWidth: 22 },
  stepText: { flex: 1 },
});
