import { useState } from 'react';

import { useProfileActions } from '@/hooks/profiles/useProfileActions';
import { useAction } from '@/hooks/useAction';
import { toggleValue } from '@/lib/input/toggleValue';
import type { Profile } from '@/lib/profiles/profile';
import type { Topic } from '@/services/api/generated/types.gen';

/** Shows a changed topic at once, and goes back to the profile's topics if saving fails. */
export function useTopicToggle(profile: Profile): { topics: Topic[]; toggleTopic: (topic: Topic) => void } {
  const { updateProfile } = useProfileActions();
  const [pendingTopics, setPendingTopics] = useState(profile.topics);
  const saveTopics = useAction((topics: Topic[]) => {
    setPendingTopics(topics);
    return updateProfile(profile.id, { topics });
  });
  const topics = saveTopics.isPending ? pendingTopics : profile.topics;

  function toggleTopic(topic: Topic): void {
    void saveTopics.run(toggleValue(topics, topic));
  }

  return { topics, toggleTopic };
}
