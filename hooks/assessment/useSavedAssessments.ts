import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';
import type { Report } from '@/lib/assessment/comparison';
import type { Estimate } from '@/lib/assessment/estimate';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import { listAssessmentsOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { ProfileAssessments, ReportContent } from '@/services/api/generated/types.gen';

const NO_ASSESSMENTS: ProfileAssessments = { estimates: [], reports: [] };

function getQueryOptions(profile: Profile | undefined) {
  return listAssessmentsOptions({ path: { profile_id: profile?.id ?? '' } });
}

export function canSaveAssessments(profile: Profile | undefined): profile is Profile {
  return profile !== undefined && getCapabilities(profile).canManage && profile.ownerHasHealthConsent;
}

/** What the server holds for `profile`. It is empty for a guest, a member, and without the health consent. */
export function useSavedAssessments(profile: Profile | undefined): QueryState<ProfileAssessments> {
  const isReadable = canSaveAssessments(profile);
  const { data, error, refetch } = useQuery({ ...getQueryOptions(profile), enabled: isReadable });
  return isReadable ? { data, error, refetch } : { data: NO_ASSESSMENTS, error: null, refetch };
}

interface AssessmentWrites {
  saveEstimate: (profile: Profile, estimate: Estimate) => Promise<void>;
  deleteEstimate: (profile: Profile, estimateId: string) => Promise<void>;
  saveReport: (profile: Profile, applicationId: string, report: Report) => Promise<void>;
}

/** Each write resolves once the cached list holds its result, so that a draft can go without a gap. */
export function useAssessmentWrites(): AssessmentWrites {
  const queryClient = useQueryClient();

  async function reloadAssessments(profile: Profile): Promise<void> {
    const options = getQueryOptions(profile);
    // A request that began before the write would answer with the old list.
    await queryClient.cancelQueries({ queryKey: options.queryKey });
    await queryClient.fetchQuery({ ...options, staleTime: 0 });
  }

  return {
    saveEstimate: async (profile, { id, ruleSetCode, answers, notes }) => {
      await api.saveEstimate({
        path: { profile_id: profile.id, estimate_id: id },
        body: { ruleSetCode, answers, notes },
      });
      await reloadAssessments(profile);
    },
    deleteEstimate: async (profile, estimateId) => {
      await api.deleteEstimate({ path: { profile_id: profile.id, estimate_id: estimateId } });
      await reloadAssessments(profile);
    },
    saveReport: async (profile, applicationId, { moduleSums, answers }) => {
      await api.saveAssessorReport({
        path: { profile_id: profile.id, application_id: applicationId },
        body: { moduleSums: moduleSums as ReportContent['moduleSums'], answers },
      });
      await reloadAssessments(profile);
    },
  };
}
