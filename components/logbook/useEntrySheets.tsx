import { type ReactNode, useCallback, useState } from 'react';

import type { EntryFormOptions } from '@/hooks/logbook/useEntryForm';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { EntrySheet } from './editor/EntrySheet';
import { EntryDetailsSheet } from './EntryDetailsSheet';

type Preset = EntryFormOptions['preset'];

interface EntrySheets {
  /** Render this once; it is the open sheet, if any. */
  sheet: ReactNode;
  openEntry: (entryId: string) => void;
  /** Undefined for a viewer. */
  createEntry?: (preset?: Preset) => void;
}

export function useEntrySheets(profile: Profile): EntrySheets {
  const [request, setRequest] = useState<{ entryId?: string; preset?: Preset }>();
  const openEntry = useCallback((entryId: string) => setRequest({ entryId }), []);
  const sheetProps = { profile, onClose: () => setRequest(undefined) };

  return {
    sheet:
      request &&
      (request.entryId ? (
        <EntryDetailsSheet {...sheetProps} entryId={request.entryId} />
      ) : (
        <EntrySheet {...sheetProps} preset={request.preset} />
      )),
    openEntry,
    createEntry: getCapabilities(profile).canWriteEntries ? (preset) => setRequest({ preset }) : undefined,
  };
}
