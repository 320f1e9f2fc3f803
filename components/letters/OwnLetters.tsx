import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Section } from '@/components/ui/Section';
import { useDiscardLetterDraft } from '@/hooks/letters/useLetterDrafts';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useNearDateFormatter } from '@/hooks/useNearDateFormatter';
import type { LetterSummary, LetterTypePublic } from '@/services/api/generated/types.gen';

import { LetterTypeRow } from './LetterTypeRow';

const RECENT_SENT_COUNT = 2;

interface Props {
  profileId: string;
  letterTypes: readonly LetterTypePublic[];
  drafts: readonly { letterType: string }[];
  letters: readonly LetterSummary[];
}

/** Drafts, finished letters and the latest sent ones. */
export function OwnLetters({ profileId, letterTypes, drafts, letters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormat();
  const formatNearDate = useNearDateFormatter();
  const confirm = useConfirm();
  const discardDraft = useAction(useDiscardLetterDraft(profileId));
  const [isExpanded, setIsExpanded] = useState(false);

  if (drafts.length + letters.length === 0) return null;

  const sentLetters = letters.filter(({ status }) => status === 'sent');
  const shownLetters = [
    ...letters.filter(({ status }) => status === 'ready'),
    ...sentLetters.slice(0, isExpanded ? undefined : RECENT_SENT_COUNT),
  ];
  const canExpand = shownLetters.length < letters.length;

  async function confirmDiscard(code: string) {
    const isConfirmed = await confirm({
      title: t('letters.discardDraft.title'),
      text: t('letters.discardDraft.text'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft.run(code);
  }

  return (
    <Section
      title={t('letters.ownLetters')}
      action={canExpand ? { label: t('common.all'), onPress: () => setIsExpanded(true) } : undefined}
    >
      <List>
        {letterTypes
          .filter(({ code }) => drafts.some(({ letterType }) => letterType === code))
          .map((letterType) => (
            <LetterTypeRow
              key={letterType.code}
              letterType={letterType}
              onPress={() => navigation.navigate('Letter', { profileId, letterType: letterType.code })}
              action={
                <RoundButton
                  icon="trash-can-outline"
                  label={t('letters.discardDraft.label', { title: localize(letterType.title) })}
                  isPlain
                  onPress={() => confirmDiscard(letterType.code)}
                />
              }
            >
              <Pill icon="pencil-outline" tint="neutral" label={t('letters.status.draft')} />
            </LetterTypeRow>
          ))}
        {shownLetters.map(({ id, letterType: code, sentOn, isOutdated }) => {
          const letterType = letterTypes.find((candidate) => candidate.code === code);
          if (!letterType) return null;
          return (
            <LetterTypeRow
              key={id}
              letterType={letterType}
              onPress={() => navigation.navigate('Letter', { profileId, letterType: code, letterId: id })}
            >
              {sentOn ? (
                <Pill icon="check" label={t('letters.status.sent', { date: formatNearDate(sentOn) })} />
              ) : (
                <Pill
                  icon="email-fast-outline"
                  tint="task"
                  label={t(`letters.status.${isOutdated ? 'outdated' : 'ready'}`)}
                />
              )}
            </LetterTypeRow>
          );
        })}
      </List>
    </Section>
  );
}
