import { MissingFactNotice } from '@/components/benefits/MissingFactNotice';
import { Note } from '@/components/ui/Note';
import { useOwnShareNotes } from '@/hooks/providers/useOwnShareNotes';
import type { Profile } from '@/lib/profiles/profile';
import type { Funding } from '@/lib/providers/funding';
import type { OwnShare } from '@/lib/providers/ownShare';

interface Props {
  profile: Profile;
  funding: Funding;
  columns: readonly { estimate: OwnShare; provider?: { name: string } }[];
}

/** The notes of one or several estimates. A note that applies to only one of them names its provider. */
export function OwnShareNotes({ profile, funding, columns }: Props) {
  const listNotes = useOwnShareNotes(profile, funding);
  const notes = columns.flatMap(({ estimate, provider }) =>
    listNotes(estimate).map((note) => ({ ...note, providerName: provider?.name })),
  );
  const [undecided] = columns.flatMap(({ estimate }) => estimate.undecided ?? []);

  return (
    <>
      {undecided && (
        <MissingFactNotice profile={profile} benefit={undecided.benefit} fact={undecided.missingFact} />
      )}
      {notes.map((note) => {
        const equalNotes = notes.filter(({ text }) => text === note.text);
        if (equalNotes[0] !== note) return null;
        const text = equalNotes.length === columns.length ? note.text : `${note.providerName}: ${note.text}`;
        return <Note key={text} icon={note.icon} text={text} />;
      })}
    </>
  );
}
