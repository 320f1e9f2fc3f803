import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { ProfileEditor } from '@/components/profiles/ProfileEditor';

export function EditProfileScreen({ route, navigation }: ScreenProps<'EditProfile'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <ProfileEditor profile={profile} onDone={() => navigation.goBack()} />}
    </ProfileBoundary>
  );
}
