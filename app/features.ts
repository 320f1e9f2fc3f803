import { accountFeature } from './account/feature';
import { applicationFeature } from './application/feature';
import { assessmentFeature } from './assessment/feature';
import { benefitsFeature } from './benefits/feature';
import { bookingsFeature } from './bookings/feature';
import { circleFeature } from './circle/feature';
import { entitlementsFeature } from './entitlements/feature';
import { guidanceFeature } from './guidance/feature';
import { homeFeature } from './home/feature';
import { legalFeature } from './legal/feature';
import { lettersFeature } from './letters/feature';
import { logbookFeature } from './logbook/feature';
import type { AppFeature } from './navigation/types';
import { privacyFeature } from './privacy/feature';
import { profilesFeature } from './profiles/feature';
import { providersFeature } from './providers/feature';
import { settingsFeature } from './settings/feature';

export const FEATURES: AppFeature[] = [
  accountFeature,
  applicationFeature,
  assessmentFeature,
  benefitsFeature,
  bookingsFeature,
  circleFeature,
  entitlementsFeature,
  guidanceFeature,
  homeFeature,
  legalFeature,
  lettersFeature,
  logbookFeature,
  privacyFeature,
  profilesFeature,
  providersFeature,
  settingsFeature,
];
