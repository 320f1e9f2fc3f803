import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useOpenApplication } from '@/hooks/assessment/useOpenApplication';
import { useToday } from '@/hooks/useToday';
import { getRuleSetDate } from '@/lib/application/stage';
import { getRuleSet } from '@/lib/assessment/instrument';
import { inferSubject, type Subject } from '@/lib/assessment/subject';
import type { RuleSet } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

import { IntroductionHero } from './IntroductionHero';
import { RuleSetChoice } from './RuleSetChoice';

interface Props {
  profile: Profile | undefined;
  ruleSets: RuleSet[];
  onStart: (ruleSet: RuleSet, isSelf: boolean) => void;
}

export function Introduction({ profile, ruleSets, onStart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [chosenRuleSet, setChosenRuleSet] = useState<RuleSet>();
  const [chosenSubject, setChosenSubject] = useState<Subject>('other');
  const application = useOpenApplication(profile?.id);
  const ruleSet =
    chosenRuleSet ??
    getRuleSet(ruleSets, (application && getRuleSetDate(application)) ?? application?.noticeOn ?? today);
  const age = ruleSet.minimumAge;
  const knownSubject = profile ? inferSubject(profile, age, today) : null;
  const subject = knownSubject ?? chosenSubject;

  const subjectChoices: Choice<Subject>[] = [
    {
      value: 'other',
      label: t(profile ? 'assessment.intro.subjectOlderChild' : 'assessment.intro.subjectOther', { age }),
    },
    ...(profile ? [] : [{ value: 'self' as const, label: t('assessment.intro.subjectSelf') }]),
    { value: 'young_child', label: t('assessment.intro.subjectChild', { age }) },
  ];

  return (
    <Screen
      title={t('assessment.title')}
      footer={
        subject === 'young_child' ? (
          <Button
            label={t('assessment.intro.childAction')}
            onPress={() => navigation.navigate('Help', { group: 'advice' })}
          />
        ) : (
          <Button
            label={t('assessment.intro.start')}
            trailingIcon="arrow-right"
            onPress={() => onStart(ruleSet, subject === 'self')}
          />
        )
      }
    >
      <IntroductionHero />
      {knownSubject === null && (
        <Section title={t('assessment.intro.subject')} gap="sm">
          <ChoiceGroup
            layout="chips"
            label={t('assessment.intro.subject')}
            choices={subjectChoices}
            value={subject}
            onChange={setChosenSubject}
          />
        </Section>
      )}
      {subject === 'young_child' ? (
        <Notice
          icon="human-child"
          tint="neutral"
          title={t('assessment.intro.childTitle', { age })}
          text={t('assessment.intro.childText')}
        />
      ) : (
        <>
          <RuleSetChoice ruleSets={ruleSets} value={ruleSet} onChange={setChosenRuleSet} />
          <Note
            icon="shield-lock-outline"
            text={t(profile ? 'assessment.intro.profilePrivacy' : 'assessment.intro.guestPrivacy')}
          />
        </>
      )}
    </Screen>
  );
}
