import { createDecidedApplication } from '@/test/applicationFactories';

import { getNoticePrefill } from './letterPrefill';

const earlier = createDecidedApplication();
const newer = createDecidedApplication({ id: 'newer', noticeOn: '2027-01-08' });

test('a letter about an earlier notice gets its date and drops the remembered reference', () => {
  expect(getNoticePrefill(earlier, [newer, earlier])).toMatchObject({
    noticeOn: '2026-12-21',
    noticeReference: null,
  });
});

test('a letter about the newest notice keeps the known answers', () => {
  expect(getNoticePrefill(newer, [newer, earlier])).toBeUndefined();
});
