import { rules } from '@/test/benefitContent';

import { findBenefit } from './rules';
import { getTrackingStatus } from './tracking';

test.each([
  ['relief_amount', 'used', '2027-03-31', 'used'],
  ['relief_amount', 'used', '2027-04-01', 'open'],
  ['relief_amount', 'granted', '2028-04-01', 'granted'],
  ['home_adaptation', 'used', '2029-01-01', 'used'],
])('%s set to %s in January 2027 is, on %s, %s', (benefitCode, status, date, expected) => {
  const trackings = [{ benefitCode, status, statusSetOn: '2027-01-10', remindAt: null }];

  expect(getTrackingStatus(trackings, findBenefit(rules, benefitCode, date), date)).toBe(expected);
});
