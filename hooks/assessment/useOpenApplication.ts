import { useQuery } from '@tanstack/react-query';

import { getTimelineOptions } from '@/hooks/application/useCareTimeline';
import { useToday } from '@/hooks/useToday';
import { getStage, type CareApplication, type Stage } from '@/lib/application/stage';

/** Returns the profile's application that is still under way, or `null`. A guest has none. */
export function useOpenApplication(
  profileId: string | undefined,
): (CareApplication & { stage: Stage }) | null {
  const today = useToday();
  const timeline = useQuery({ ...getTimelineOptions(profileId ?? ''), enabled: profileId !== undefined });
  const application = timeline.data?.applications[0];
  if (!application) return null;
  const stage = getStage(application, today);
  return ['answered', 'objectionMissed', 'closed'].includes(stage) ? null : { ...application, stage };
}
