import { findBenefit } from '@/lib/benefits/rules';
import { rules } from '@/test/benefitContent';

import { HELP_KINDS, listRecommendations } from './helpFinder';

const listKinds = (answers) => listRecommendations(answers).map(({ kind }) => kind);

test('without a need only counselling is recommended', () => {
  expect(listKinds({ bodyCare: 'bodyCareByFamily', daytime: 'daytimeFine' })).toEqual(['counselling']);
});

test('the kind that meets the most needs comes first, with each reason', () => {
  const answers = { bodyCare: 'bodyCareNeeded', daytime: 'daytimeSupervised', respite: 'respiteRegular' };

  expect(listRecommendations(answers)[0]).toEqual({
    kind: 'dayCare',
    needs: ['daytimeSupervised', 'respiteRegular'],
  });
});

test('an emergency call is recommended only for someone who is often alone', () => {
  expect(listKinds({ mobility: 'mobilityAlone' })).toContain('emergencyCall');
  expect(listKinds({ mobility: 'mobilityAccompanied' })).not.toContain('emergencyCall');
});

test('every kind names benefits that exist', () => {
  const codes = Object.values(HELP_KINDS).flatMap(({ benefitCodes }) => benefitCodes);

  expect(codes.filter((code) => !findBenefit(rules, code, '2027-01-10'))).toEqual([]);
});
