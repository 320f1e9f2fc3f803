import { parseInviteToken } from './inviteToken';

test.each([
  'K7QM-2XWD-9RTB-4HNF',
  ' k7qm 2xwd 9rtb 4hnf\n',
  'K7QM2XWD9RTB4HNF.',
  'K7QM – 2XWD – 9RTB – 4HNF',
  'https://nahbei.example/invite/K7QM-2XWD-9RTB-4HNF',
  'Ich lade dich ein:\nhttps://nahbei.example/invite/K7QM-2XWD-9RTB-4HNF\nBis bald!',
])('reads the token from %j', (text) => {
  expect(parseInviteToken(text)).toEqual({ value: 'K7QM-2XWD-9RTB-4HNF' });
});

test.each(['K7QM-2XWD-9RTB', 'K7QM-2XWD-9RTB-4HNFX', '12345678'])('refuses %j', (text) => {
  expect(parseInviteToken(text)).toEqual({ error: 'incomplete_invite_code' });
});
