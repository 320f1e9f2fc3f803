import type { CircleRole, InvitePublic, MemberPublic } from '@/services/api/generated/types.gen';

export type Member = MemberPublic;
export type Invite = InvitePublic;

export const MAX_CIRCLE_SIZE = 10;
export const ASSIGNABLE_ROLES = ['viewer', 'editor'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

/** Narrows the role of an invite, or of a member other than the owner. */
export function getAssignableRole({ role }: { role: CircleRole }): AssignableRole {
  return role === 'editor' ? 'editor' : 'viewer';
}

const INVITE_REFUSALS = [
  'invite_expired',
  'invite_used',
  'invite_revoked',
  'invite_not_found',
  'invite_email_mismatch',
  'invite_email_unverified',
  'already_member',
] as const;

/** An error code with which the server finally refuses a token. */
export type InviteRefusal = (typeof INVITE_REFUSALS)[number];

export function findInviteRefusal(errorCode: string): InviteRefusal | undefined {
  return INVITE_REFUSALS.find((refusal) => refusal === errorCode);
}

/** Members and unexpired invites count towards the limit. */
export function isCircleFull(members: readonly Member[], invites: readonly Invite[]): boolean {
  return members.length + invites.filter((invite) => !invite.isExpired).length >= MAX_CIRCLE_SIZE;
}
