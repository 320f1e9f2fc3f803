import { account } from './account';
import { application } from './application';
import { assessment } from './assessment';
import { benefits } from './benefits';
import { bookings } from './bookings';
import { circle } from './circle';
import { common } from './common';
import { entitlements } from './entitlements';
import { guidance } from './guidance';
import { home } from './home';
import { legal } from './legal';
import { letters } from './letters';
import { logbook } from './logbook';
import { privacy } from './privacy';
import { profiles } from './profiles';
import { providers } from './providers';
import { settings } from './settings';

export const de = {
  account,
  application,
  assessment,
  benefits,
  bookings,
  circle,
  common,
  entitlements,
  guidance,
  home,
  legal,
  letters,
  logbook,
  privacy,
  profiles,
  providers,
  settings,
};
