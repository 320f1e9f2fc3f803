import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useLetterCatalog } from '@/hooks/letters/useLetterCatalog';
import { useLetterDrafts } from '@/hooks/letters/useLetterDrafts';
import { useLetters } from '@/hooks/letters/useLetters';
import { groupLetterTypes } from '@/lib/letters/catalog';
import type { Profile } from '@/lib/profiles/profile';

import { LetterTypeRow } from './LetterTypeRow';
import { OwnLetters } from './OwnLetters';

export function LettersSegment({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useLetterCatalog(profile.id);
  const letters = useLetters(profile.id);
  const drafts = useLetterDrafts(profile.id);
  const usedTypes = [...drafts, ...(letters.data ?? [])].map(({ letterType }) => letterType);

  return (
    <QueryBoundary query={catalog}>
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
                    onPress={() =>
                      navigation.navigate('Letter', { profileId: profile.id, letterType: letterType.code })
                    }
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
