import type { ScreenProps } from '@/app/navigation/types';
import { LetterView } from '@/components/letters/LetterView';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';

export function LetterScreen({ route }: ScreenProps<'Letter'>) {
  const { profileId, letterType, letterId, prefill } = route.params;
  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <LetterView
          key={letterId ?? letterType}
          profile={profile}
          code={letterType}
          letterId={letterId}
          prefill={prefill}
        />
      )}
    </ProfileBoundary>
  );
}
