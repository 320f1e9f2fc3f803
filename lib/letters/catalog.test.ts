import { groupLetterTypes } from './catalog';

const letterTypes = [
  { code: 'initial_application', group: 'application' },
  { code: 'upgrade_request', group: 'application' },
  { code: 'objection', group: 'objection' },
];
const context = { offeredTypes: ['upgrade_request', 'objection'], suggestedTypes: ['objection'] };

test('suggestions come first, and each offered type appears once', () => {
  expect(groupLetterTypes(letterTypes, context, [])).toEqual([
    { name: 'suggested', members: [letterTypes[2]] },
    { name: 'application', members: [letterTypes[1]] },
  ]);
});

test('a type that is already in use returns to its group', () => {
  const groups = groupLetterTypes(letterTypes, context, ['objection']);

  expect(groups.map(({ name }) => name)).toEqual(['application', 'objection']);
});
