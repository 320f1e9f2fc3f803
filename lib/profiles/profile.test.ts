import { getCapabilities, getCareLevelNumber, getPersonOptions, selectActiveProfile } from './profile';

test.each([
  ['owner', { canManage: true, canWriteEntries: true }],
  ['editor', { canManage: false, canWriteEntries: true }],
  ['viewer', { canManage: false, canWriteEntries: false }],
])('the capabilities of the role %s', (role, expected) => {
  expect(getCapabilities({ role })).toEqual(expected);
});

test('a pending application has no level number', () => {
  expect(getCareLevelNumber('applied')).toBeNull();
});

test("a member is not addressed as the person of the owner's own profile", () => {
  expect(getPersonOptions({ displayName: 'Karl', relation: 'self', role: 'viewer' }).context).toBeUndefined();
});

test('an archived profile gives way to the first unarchived one', () => {
  const profiles = [
    { id: 'archived', archived: true },
    { id: 'current', archived: false },
  ];

  expect(selectActiveProfile(profiles, 'archived').id).toBe('current');
});
