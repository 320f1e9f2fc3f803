import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AccountParamList } from '@/app/account/feature';
import type { ApplicationParamList } from '@/app/application/feature';
import type { AssessmentParamList } from '@/app/assessment/feature';
import type { BenefitsParamList } from '@/app/benefits/feature';
import type { BookingsParamList } from '@/app/bookings/feature';
import type { CircleParamList } from '@/app/circle/feature';
import type { GuidanceParamList } from '@/app/guidance/feature';
import type { LegalParamList } from '@/app/legal/feature';
import type { LettersParamList } from '@/app/letters/feature';
import type { LogbookParamList } from '@/app/logbook/feature';
import type { PrivacyParamList } from '@/app/privacy/feature';
import type { ProfilesParamList } from '@/app/profiles/feature';
import type { ProvidersParamList } from '@/app/providers/feature';
import type { SettingsParamList } from '@/app/settings/feature';

export type EntitlementsSegment = 'benefits' | 'careLevel' | 'letters';

export type TabParamList = {
  Home: undefined;
  Guidance: undefined;
  Entitlements: { segment?: EntitlementsSegment } | undefined;
  Providers: { category?: string; benefitCode?: string } | undefined;
  Logbook: undefined;
};

export type TabName = keyof TabParamList;

export type RootParamList = { Main: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  ApplicationParamList &
  AssessmentParamList &
  BenefitsParamList &
  BookingsParamList &
  CircleParamList &
  GuidanceParamList &
  LegalParamList &
  LettersParamList &
  LogbookParamList &
  PrivacyParamList &
  ProfilesParamList &
  ProvidersParamList &
  SettingsParamList;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends AppParamList {}
  }
}
