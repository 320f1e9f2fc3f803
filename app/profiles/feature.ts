import type { AppFeature } from '@/app/navigation/types';
import { useProfileUpdates } from '@/hooks/profiles/useProfileUpdates';

import { EditProfileScreen } from './EditProfileScreen';
import { NewProfileScreen } from './NewProfileScreen';
import { ProfilesScreen } from './ProfilesScreen';

export type ProfilesParamList = {
  Profiles: undefined;
  NewProfile: undefined;
  EditProfile: { profileId: string };
};

function ProfilesBackground() {
  useProfileUpdates();
  return null;
}

export const profilesFeature: AppFeature<keyof ProfilesParamList> = {
  routes: {
    Profiles: { component: ProfilesScreen },
    NewProfile: { component: NewProfileScreen },
    EditProfile: { component: EditProfileScreen },
  },
  Background: ProfilesBackground,
};
