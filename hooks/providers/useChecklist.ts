import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { combineQueryStates } from '@/hooks/combineQueryStates';
import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import { checklistSchema, type ChecklistValues, countCheckedQuestions } from '@/lib/providers/checklist';
import type { ChecklistTemplate, ProviderCategory } from '@/lib/providers/types';
import {
  listChecklistTemplatesOptions,
  listProviderChecklistsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { saveProviderChecklist } from '@/services/api/generated/sdk.gen';

export interface ChecklistKey {
  profile: Profile;
  providerId: string;
  category: ProviderCategory;
}

export interface Checklist {
  /** Undefined if the editors' row of the category is missing. */
  template: ChecklistTemplate | undefined;
  savedValues: ChecklistValues;
}

function getDraftKey({ profile, providerId, category }: ChecklistKey): string {
  return `providerChecklist/${profile.id}/${providerId}/${category}`;
}

function getChecklistsOptions(profileId: string) {
  return listProviderChecklistsOptions({ path: { profile_id: profileId } });
}

export function useChecklistQueries(profile: Profile) {
  return {
    templates: useQuery(listChecklistTemplatesOptions()),
    checklists: useQuery({
      ...getChecklistsOptions(profile.id),
      enabled: getCapabilities(profile).canManage,
    }),
  };
}

/** Only the owner gets data. */
export function useChecklist({ profile, providerId, category }: ChecklistKey): QueryState<Checklist> {
  const { templates, checklists } = useChecklistQueries(profile);
  const saved = checklists.data?.find((row) => row.providerId === providerId && row.category === category);
  const data = templates.data &&
    checklists.data && {
      template: templates.data.find((template) => template.category === category),
      savedValues: { checkedCodes: saved?.checkedCodes ?? [], note: saved?.note ?? '' },
    };
  return combineQueryStates(data, templates, checklists);
}

/** The ticks and the note, including changes that are only on this phone so far. */
export function useChecklistSummary(key: ChecklistKey): {
  checkedCount: number;
  questionCount: number;
  note: string;
} {
  const { template, savedValues } = useChecklist(key).data ?? {};
  const { draft } = useDraft<Partial<ChecklistValues>>(getDraftKey(key));
  const { checkedCodes = [], note = '' } = { ...savedValues, ...draft };
  return {
    checkedCount: template ? countCheckedQuestions(template, checkedCodes) : 0,
    questionCount: template?.questions.length ?? 0,
    note,
  };
}

export function useChecklistForm(key: ChecklistKey, savedValues: ChecklistValues, onSaved: () => void) {
  const queryClient = useQueryClient();
  const { profile, providerId, category } = key;
  return useDraftForm({
    draftKey: getDraftKey(key),
    schema: checklistSchema,
    defaultValues: savedValues,
    async onSubmit(body) {
      const path = { profile_id: profile.id, provider_id: providerId, category };
      const { data } = await saveProviderChecklist({ path, body });
      const { queryKey } = getChecklistsOptions(profile.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (rows = []) => [
        ...rows.filter((row) => row.providerId !== providerId || row.category !== category),
        data,
      ]);
      onSaved();
    },
  });
}
