import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useLetterCatalog } from '@/hooks/letters/useLetterCatalog';
import { useLetterDrafts } from '@/hooks/letters/useLetterDrafts';
import { useLetters } from '@/hooks/letters/useLetters';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { getClaimTarget } from '@/lib/benefits/targets';
import { groupLetterTypes } from '@/lib/letters/catalog';
import type { Profile } from '@/lib/profiles/profile';

import { LetterTypeRow } from './LetterTypeRow';
import { OwnLetters } from './OwnLetters';

export function LettersSegment({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const claims = useBudgets(profile).data?.claims ?? [];
  const catalog = useLetterCatalog(profile.id);
  const letters = useLetters(profile.id);
  const drafts = useLetterDrafts(profile.id);
  const usedTypes = [...drafts, ...(letters.data ?? [])].map(({ letterType }) => letterType);

  /** A reimbursement letter starts with the recorded expenses, so that sending it marks them as claimed. */
  function openLetter(letterType: string): void {
    const claim = claims.find((candidate) => candidate.letterType === letterType);
    openTarget(
      claim
        ? getClaimTarget(profile.id, claim)
        : { screen: 'Letter', params: { profileId: profile.id, letterType } },
    );
  }

  return (
    <QueryBoundary query={catalog} skeleton={<Skeleton rowCount={7} />}>
      {({ letterTypes, context }) => (
        <>
          <QueryBoundary query={letters} skeleton={null}>
            {(data) => (
              <OwnLetters profileId={profile.id} letterTypes={letterTypes} drafts={drafts} letters={data} />
            )}
          </QueryBoundary>
          {groupLetterTypes(letterTypes, context, usedTypes).map(({ name, members }) => (
            <Section key={name} title={t(`letters.groups.${name}`)}>
              <List>
                {members.map((letterType) => (
                  <LetterTypeRow
                    key={letterType.code}
                    letterType={letterType}
                    onPress={() => openLetter(letterType.code)}
                  />
                ))}
              </List>
            </Section>
          ))}
          <Note icon="scale-balance" text={t('letters.noLegalAdvice')} />
        </>
      )}
    </QueryBoundary>
  );
}
