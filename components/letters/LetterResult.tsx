import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StepScreen } from '@/components/ui/StepScreen';
import { useLetterActions } from '@/hooks/letters/useLetterActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { TIMELINE_TARGET } from '@/lib/application/targets';
import { getBerlinDate } from '@/lib/dates/berlin';
import type { LetterPublic, LetterTypePublic } from '@/services/api/generated/types.gen';

import { FollowUpLetters } from './FollowUpLetters';
import { LegalNote } from './LegalNote';
import { LetterPreview } from './LetterPreview';
import { SendingAdvice } from './SendingAdvice';
import { SendingSheet } from './SendingSheet';

interface Props {
  profileId: string;
  letterType: LetterTypePublic;
  letter: LetterPublic;
  /** Set when the letter has just been written, so that it shows as the flow's last step. */
  stepCount?: number;
  onEdit: () => void;
  /** Opens the review of an outdated letter's expenses. */
  onUpdate: () => void;
}

export function LetterResult({ profileId, letterType, letter, stepCount, onEdit, onUpdate }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const confirm = useConfirm();
  const { localize, formatDate } = useFormat();
  const { shareLetter, isSharing, deleteLetter } = useLetterActions(profileId);
  const [isSendingSheetOpen, setIsSendingSheetOpen] = useState(false);
  const { sentOn, isOutdated } = letter;
  const isOnTimeline = letterType.group === 'application' || letterType.group === 'objection';
  const deletion = useAction(async () => {
    await deleteLetter(letter.id);
    navigation.goBack();
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('letters.deletion.title'),
      text: t(sentOn ? 'letters.deletion.sentText' : 'letters.deletion.text'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.run();
  }

  function getHeading(): { title: string; description?: string } {
    if (isOutdated) return { title: t('letters.outdated.title'), description: t('letters.outdated.text') };
    if (!sentOn) return { title: t('letters.ready') };
    return {
      title: t('letters.sent.title'),
      description: t('letters.sent.text', { date: formatDate(sentOn) }),
    };
  }

  const shareButton = (
    <Button
      label={t('letters.sharePdf')}
      icon="printer-outline"
      variant={sentOn ? 'text' : 'primary'}
      isLoading={isSharing}
      onPress={() => shareLetter(letter.id, `${letterType.title.de} ${getBerlinDate(letter.createdAt)}.pdf`)}
    />
  );
  const footer = sentOn ? (
    <>
      <Button
        label={t(isOnTimeline ? 'letters.sent.openTimeline' : 'common.done')}
        onPress={() => (isOnTimeline ? openTarget(TIMELINE_TARGET) : navigation.goBack())}
      />
      {shareButton}
    </>
  ) : (
    <>
      {isOutdated ? (
        <Button label={t('letters.outdated.action')} icon="refresh" onPress={onUpdate} />
      ) : (
        shareButton
      )}
      <Button label={t('letters.markSent')} variant="text" onPress={() => setIsSendingSheetOpen(true)} />
    </>
  );

  const screenProps = {
    title: localize(letterType.title),
    footer,
    children: (
      <>
        <Heading {...getHeading()} />
        {i18n.language === 'en' && letterType.englishSummary && (
          <Notice icon="translate" tint="neutral" text={letterType.englishSummary} />
        )}
        <LetterPreview document={letter.document} onEdit={sentOn ? undefined : onEdit} />
        {!sentOn && !isOutdated && <SendingAdvice letterType={letterType} letter={letter} />}
        <FollowUpLetters profileId={profileId} letterType={letterType} letter={letter} />
        <LegalNote letterType={letterType} />
        <Button
          label={t('letters.deletion.label')}
          variant="dangerText"
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
        {isSendingSheetOpen && (
          <SendingSheet profileId={profileId} letter={letter} onClose={() => setIsSendingSheetOpen(false)} />
        )}
      </>
    ),
  };

  if (stepCount === undefined || sentOn) return <Screen {...screenProps} contentKey={letter.status} />;
  return <StepScreen {...screenProps} stepIndex={stepCount - 1} stepCount={stepCount} />;
}
