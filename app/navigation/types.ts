import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Profile } from '@/lib/profiles/profile';

import type { RootParamList, TabName } from './paramLists';

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export interface TabProps {
  /** The active profile. The tab is mounted anew when it changes. */
  profile: Profile;
}

export interface RouteDefinition<Name extends keyof RootParamList> {
  component: ComponentType<ScreenProps<Name>>;
  /** Who can open the screen. The default is `signedIn`. */
  access?: 'signedIn' | 'signedOut' | 'public';
  /** The path of an app link to the screen, such as `bookings/:bookingId`. */
  path?: string;
}

/** What a feature adds to the app. */
export interface AppFeature<Name extends keyof RootParamList = never> {
  routes: { [RouteName in Name]: RouteDefinition<RouteName> };
  tab?: { name: TabName; component: ComponentType<TabProps> };
  /** Mounted while a user is signed in, for work without a screen: prefetching content, reminders, sync. */
  Background?: ComponentType;
}
