import type { Mutation } from '@/services/api/generated/types.gen';

export type Change = Mutation['change'];

export interface QueuedMutation extends Mutation {
  /** The position in the queue. */
  sequence: number;
  /** Null while the mutation is pending. A refused one stays until the user resends or discards it. */
  errorCode: string | null;
}

/** The server's limit for one call. */
export const MAX_BATCH_SIZE = 50;

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
