import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useLetters, useLetterTypes } from '@/hooks/letters/useLetters';
import { isSatisfied } from '@/lib/letters/values';
import type { LetterPublic, LetterTypePublic } from '@/services/api/generated/types.gen';

import { LetterTypeRow } from './LetterTypeRow';

interface Props {
  profileId: string;
  letterType: LetterTypePublic;
  letter: LetterPublic;
}

/** Offers the letters that belong with this one and are not written yet, such as the power of attorney. */
export function FollowUpLetters({ profileId, letterType, letter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writtenTypes = (useLetters(profileId).data ?? []).map((other) => other.letterType);
  const followUps = (useLetterTypes().data ?? []).filter(
    ({ code }) =>
      !writtenTypes.includes(code) &&
      letterType.followUps.some(
        (followUp) => followUp.letterType === code && isSatisfied(followUp.when, letter.values),
      ),
  );

  if (followUps.length === 0) return null;
  return (
    <Section title={t('letters.followUps')}>
      <List>
        {followUps.map((followUp) => (
          <LetterTypeRow
            key={followUp.code}
            letterType={followUp}
            onPress={() =>
              navigation.dispatch(StackActions.push('Letter', { profileId, letterType: followUp.code }))
            }
          />
        ))}
      </List>
    </Section>
  );
}
