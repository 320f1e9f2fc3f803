import type { ProfilePublic, SignInResult, UserPublic } from '@/services/api/generated/types.gen';

export function createUser(overrides: Partial<UserPublic> = {}): UserPublic {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'anna@example.org',
    displayName: 'Anna',
    language: 'de',
    pushEnabled: false,
    emailVerifiedAt: '2027-01-01T10:00:00Z',
    healthConsentAt: '2027-01-01T10:00:00Z',
    createdAt: '2027-01-01T10:00:00Z',
    ...overrides,
  };
}

export function createSignInResult(user = createUser()): SignInResult {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user };
}

export function createProfile(overrides: Partial<ProfilePublic> = {}): ProfilePublic {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    ownerId: createUser().id,
    displayName: 'Oma',
    relation: 'parent',
    careLevel: '3',
    careLevelHistory: [{ careLevel: '3', startDate: '2025-05-01' }],
    postcode: '04109',
    livingSituation: 'home',
    birthDate: null,
    insuranceType: null,
    hasBeihilfe: false,
    topics: [],
    archived: false,
    role: 'owner',
    ownerHasHealthConsent: true,
    accessVersion: 0,
    createdAt: '2027-01-01T10:00:00Z',
    ...overrides,
  };
}
