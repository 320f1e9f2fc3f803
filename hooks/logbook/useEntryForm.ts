import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHealthConsent } from '@/hooks/account/useHealthConsent';
import { useDraftActions } from '@/hooks/forms/useDraft';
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

interface DraftControls {
  hasDraft: boolean;
  /** Set if the form opened with the typed draft of a new entry. */
  draftStartedAt?: string;
  confirmDiscard: () => Promise<void>;
}

export function useEntryForm({
  profile,
  entry,
  preset,
  onClose,
}: EntryFormOptions): EntryForm & DraftControls {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { showToast } = useToast();
  const { requestHealthConsent } = useHealthConsent();
  const confirm = useConfirm();
  const adapters = useAdapters();
  const enqueueChange = useEnqueueChange();
  const draftKey = `entry/${profile.id}/${entry?.id ?? preset?.type ?? 'note'}`;
  const { getDraft } = useDraftActions<Partial<EntryFormValues>>(draftKey);
  const [draftStartedAt] = useState(() => getDraft()?.startedAt ?? undefined);
  const [initialContent] = useState(() => {
    const content = entry ?? { ...createEmptyContent(new Date()), ...preset };
    return { ...content, occurredAt: draftStartedAt ?? content.occurredAt };
  });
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

  const { control, getValues, setValue } = form;
  const hasTypedText = useWatch({
    control,
    compute: ({ text, visitor, healthValue }) => text + visitor + healthValue !== '',
  });
  const startedAt = !entry && hasTypedText ? initialContent.occurredAt : null;
  const version = entry?.version;
  const presetMood = preset?.mood;

  // The version goes into the draft, so that resuming it later cannot overwrite an edit made in between.
  useEffect(() => {
    if (hasDraft && version && !getValues('baseVersion')) setValue('baseVersion', version);
  }, [hasDraft, version, getValues, setValue]);

  // An entry that is finished days later keeps the time at which it was begun.
  useEffect(() => setValue('startedAt', startedAt), [startedAt, setValue]);

  // The mood that was just tapped replaces the type and mood of an older draft.
  useEffect(() => {
    if (!presetMood) return;
    setValue('type', 'mood');
    setValue('mood', presetMood);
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

  return { ...form, hasDraft, draftStartedAt, confirmDiscard };
}
