import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BulletItem } from '@/components/ui/BulletItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconBadge } from '@/components/ui/IconBadge';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { StepScreen } from '@/components/ui/StepScreen';
import { Text } from '@/components/ui/Text';
import { usePlaceholderFiller } from '@/hooks/benefits/usePlaceholderFiller';
import type { LetterFlow } from '@/hooks/letters/useLetterFlow';
import { useLetters } from '@/hooks/letters/useLetters';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { isSatisfied, type LetterValues } from '@/lib/letters/values';
import type { LetterTypePublic } from '@/services/api/generated/types.gen';

import { LegalNote } from './LegalNote';
import { GROUP_TINTS, LETTER_ICONS } from './letterIcons';

interface Props {
  profileId: string;
  letterType: LetterTypePublic;
  facts: LetterValues;
  flow: LetterFlow;
}

/** The first step of a new letter: what it is for, and what people get wrong. */
export function LetterIntroduction({ profileId, letterType, facts, flow }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormat();
  const fillPlaceholders = usePlaceholderFiller();
  const today = useToday();
  const start = useAction(() => flow.submitStep({}));
  const readyLetter = useLetters(profileId).data?.find(
    (letter) => letter.letterType === letterType.code && letter.status === 'ready',
  );
  const traps = letterType.traps.filter(
    ({ when, validTo }) => isSatisfied(when, facts) && (!validTo || today < validTo),
  );

  function openLetter(letterId: string) {
    navigation.dispatch(StackActions.replace('Letter', { profileId, letterType: letterType.code, letterId }));
  }

  return (
    <StepScreen
      title={localize(letterType.title)}
      stepIndex={flow.stepIndex}
      stepCount={flow.stepCount}
      footer={<Button label={t('letters.start')} trailingIcon="arrow-right" onPress={start.run} />}
    >
      {readyLetter && (
        <Notice
          text={t('letters.readyLetter.text')}
          action={{ label: t('letters.readyLetter.action'), onPress: () => openLetter(readyLetter.id) }}
        />
      )}
      <Heading
        title={localize(letterType.summary)}
        description={t(
          flow.hasSkippedSteps ? 'letters.introduction.detailsKnown' : 'letters.introduction.text',
        )}
      />
      <Card>
        <Row gap="md">
          <IconBadge icon={LETTER_ICONS[letterType.icon]} tint={GROUP_TINTS[letterType.group]} />
          <Text role="heading" variant="section" style={styles.text}>
            {t('letters.introduction.traps')}
          </Text>
        </Row>
        {traps.map(({ text }) => (
          <BulletItem key={text.de} text={fillPlaceholders(localize(text))} />
        ))}
      </Card>
      <Note icon="lock-outline" text={t('letters.introduction.privacy')} />
      <LegalNote letterType={letterType} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
