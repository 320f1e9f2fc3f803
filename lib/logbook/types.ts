import type { LogEntryPublic } from '@/services/api/generated/types.gen';

export type {
  EntryContent,
  EntryType,
  EntryVisibility,
  HealthKind,
  LogbookCursor,
  LogbookPage,
} from '@/services/api/generated/types.gen';

export interface LogEntry extends LogEntryPublic {
  /** True while a change of this entry is in the queue. */
  isPending?: boolean;
}

/** Maps a UTC month, such as `2027-01`, to its entries, newest first. */
export type EntriesByMonth = Readonly<Record<string, readonly LogEntry[]>>;
