const HEALTH_DRAFT_PREFIXES = ['estimate/', 'assessorReport/', 'letter/'];

function isHealthEntryDraft(key: string, draft: unknown): boolean {
  if (!key.startsWith('entry/')) return false;
  // The key ends with the type that the editor opened with, and the draft holds the changed fields.
  const { type, healthValue } = draft as { type?: string; healthValue?: string };
  return (type ?? key.split('/').at(-1)) === 'health' || Boolean(healthValue);
}

/** Returns the keys of the `drafts` that are deleted together with the user's health data. */
export function listHealthDraftKeys(drafts: Record<string, unknown>): string[] {
  return Object.keys(drafts).filter(
    (key) =>
      HEALTH_DRAFT_PREFIXES.some((prefix) => key.startsWith(prefix)) || isHealthEntryDraft(key, drafts[key]),
  );
}
