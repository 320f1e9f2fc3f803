import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { type DraftForm, useDraftForm } from '@/hooks/forms/useDraftForm';
import { useEnqueueChange } from '@/hooks/sync/useMutationQueue';
import { useAdapters } from '@/hooks/useAdapters';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useToast } from '@/hooks/useToast';
import {
  createEmptyContent,
  createEntrySchema,
  createFormValues,
  type EntryFormValues,
} from '@/lib/logbook/entryForm';
import type { EntryContent, LogEntry } from '@/lib/logbook/types';
import type { Profile } from '@/lib/profiles/profile';
import { useAppSelector } from '@/redux/hooks';
import { ApiError } from '@/services/api/errors';

export type EntryForm = DraftForm<EntryFormValues, EntryContent>;

export interface EntryFormOptions {
  profile: Profile;
  /** The entry to edit, as it was when the form opened. */
  entry?: LogEntry;
  /** Start values of a new entry. */
  preset?: Partial<Pick<EntryContent, 'type' | 'mood' | 'occurredAt'>>;
  onClose: () => void;
}

export function useEntryForm({
  profile,
  entry,
  preset,
  onClose,
}: EntryFormOptions): EntryForm & { hasDraft: boolean; confirmDiscard: () => Promise<void> } {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { showToast } = useToast();
  const { requestHealthConsent } = useHealthConsent();
  const confirm = useConfirm();
  const adapters = useAdapters();
  const enqueueChange = useEnqueueChange();
  const [initialContent] = useState(() => entry ?? { ...createEmptyContent(new Date()), ...preset });
  const draftKey = `entry/${profile.id}/${entry?.id ?? initialContent.type}`;
  const hasDraft = useAppSelector((state) => draftKey in state.drafts);

  async function checkHealthConsents(): Promise<void> {
    if (profile.role !== 'owner' && !profile.ownerHasHealthConsent) {
      throw new ApiError('owner_health_consent_required', 403);
    }
    if (!(await requestHealthConsent())) throw new ApiError('health_consent_required', 403);
  }

  const form: EntryForm = useDraftForm({
    draftKey,
    schema: createEntrySchema(initialContent),
    defaultValues: createFormValues(initialContent, formatNumber),
    errorFields: { health_consent_required: 'healthValue', owner_health_consent_required: 'healthValue' },
    async onSubmit(content) {
      if (content.healthKind) await checkHealthConsents();
      await enqueueChange({
        kind: 'save_entry',
        profileId: profile.id,
        entryId: entry?.id ?? adapters.createUuid(),
        baseVersion: form.getValues('baseVersion') ?? entry?.version ?? null,
        content,
      });
      showToast(t('common.saved'));
      onClose();
    },
  });

  const { getValues, setValue } = form;
  const version = entry?.version;
  const presetMood = preset?.mood;

  // The version goes into the draft, so that resuming it later cannot overwrite an edit made in between.
  useEffect(() => {
    if (hasDraft && version && !getValues('baseVersion')) setValue('baseVersion', version);
  }, [hasDraft, version, getValues, setValue]);

  // The mood that was just tapped beats the one in an older draft.
  useEffect(() => {
    if (presetMood) setValue('mood', presetMood);
  }, [presetMood, setValue]);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('logbook.editor.discardTitle'),
      text: t('logbook.editor.discardText'),
      confirmLabel: t('logbook.unsent.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.discardDraft();
    onClose();
  }

  return { ...form, hasDraft, confirmDiscard };
}
