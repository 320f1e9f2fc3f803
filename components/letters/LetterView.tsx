import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLetterCatalog } from '@/hooks/letters/useLetterCatalog';
import { useFormat } from '@/hooks/useFormat';
import type { LetterValues } from '@/lib/letters/values';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { FinishedLetter } from './FinishedLetter';
import { LetterSteps } from './LetterSteps';

interface Props {
  profile: Profile;
  code: string;
  letterId?: string;
  prefill?: LetterValues;
}

/** A new letter of the type `code`, or the stored letter `letterId`. */
export function LetterView({ profile, code, letterId, prefill = {} }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormat();
  const catalog = useLetterCatalog(profile.id);
  const [saved, setSaved] = useState<{ letterId: string; stepCount: number }>();
  const letterType = catalog.data?.letterTypes.find((candidate) => candidate.code === code);
  const storedLetterId = letterId ?? saved?.letterId;
  const canManage = getCapabilities(profile).canManage;

  if (catalog.data && letterType) {
    const letterProps = { profile, letterType, context: catalog.data.context };
    if (storedLetterId)
      return <FinishedLetter {...letterProps} letterId={storedLetterId} stepCount={saved?.stepCount} />;
    if (catalog.data.context.offeredTypes.includes(code)) {
      return (
        <LetterSteps
          {...letterProps}
          prefill={prefill}
          onSaved={(id, stepCount) => setSaved({ letterId: id, stepCount })}
        />
      );
    }
  }

  const backAction = { label: t('common.back'), onPress: () => navigation.goBack() };
  return (
    <Screen title={letterType ? localize(letterType.title) : t('letters.title')}>
      {canManage ? (
        <QueryBoundary
          query={catalog}
          skeleton={<Skeleton cardHeights={[80, 320]} lineCount={2} rowCount={0} />}
        >
          {() => (
            <EmptyState
              icon="email-off-outline"
              title={t('letters.notApplicable')}
              text={
                letterType?.notApplicable ? localize(letterType.notApplicable) : t('letters.checkProfile')
              }
              action={backAction}
            />
          )}
        </QueryBoundary>
      ) : (
        <EmptyState icon="email-lock-outline" title={t('letters.ownerOnly')} action={backAction} />
      )}
    </Screen>
  );
}
