/** What the screens offer. The server enforces the same rules. */
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import type { LogEntry } from './types';

export interface EntryPermissions {
  canEdit: boolean;
  canTick: boolean;
}

export function getEntryPermissions(
  entry: LogEntry,
  profile: Pick<Profile, 'role'>,
  userId: string,
): EntryPermissions {
  const { canManage, canWriteEntries } = getCapabilities(profile);
  const canEdit = canManage || (canWriteEntries && entry.authorId === userId);
  const isAssignee = canWriteEntries && entry.assigneeId === userId;
  return { canEdit, canTick: entry.type === 'task' && (canEdit || isAssignee) };
}
