import { randomUUID } from 'node:crypto';

import { createProfile } from '@/test/factories';
import { createEntry, createMutation, createSaveChange } from '@/test/logbookFactories';

import { canResend, renewMutations } from './resending';

test.each([
  ['role_required', [createProfile({ role: 'viewer' })], false],
  ['role_required', [createProfile({ role: 'editor' })], true],
  ['not_found', [], false],
  ['not_entry_author', [createProfile({ role: 'editor' })], false],
  ['owner_health_consent_required', [createProfile({ ownerHasHealthConsent: false })], false],
  ['owner_health_consent_required', [createProfile({ ownerHasHealthConsent: true })], true],
])('canResend after %s follows the current access (case %#)', (errorCode, profiles, expected) => {
  const mutation = { ...createMutation(createSaveChange({})), sequence: 0, errorCode };

  expect(canResend(mutation, profiles)).toBe(expected);
});

test('a renewed edit is based on the renewed mutation that created its entry', () => {
  const creation = createMutation(createSaveChange({}));
  const edit = createMutation(createSaveChange({}, createEntry({ version: creation.mutationId })));

  const [newCreation, newEdit] = renewMutations([creation, edit], randomUUID);

  expect(newCreation.mutationId).not.toBe(creation.mutationId);
  expect(newEdit.change.baseVersion).toBe(newCreation.mutationId);
});

test('a renewed edit of a synced entry keeps its base version', () => {
  const entry = createEntry();

  const [newEdit] = renewMutations([createMutation(createSaveChange({}, entry))], randomUUID);

  expect(newEdit.change.baseVersion).toBe(entry.version);
});
