import { type Action, useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { type CareApplication, isLevelInProfile } from '@/lib/application/stage';
import type { Profile } from '@/lib/profiles/profile';

import { useTimelineWrites } from './useTimelineWrites';
import { useWording } from './useWording';

/** Makes an application's decided level the profile's official one. A change needs a confirmation. */
export function useRecordLevel(profile: Profile): Action<[application: CareApplication]> {
  const { t, getLevelLabel } = useWording();
  const confirm = useConfirm();
  const { saveApplication } = useTimelineWrites(profile.id);

  return useAction(async (application: CareApplication) => {
    const isConfirmed =
      application.levelStatus === 'suspended' ||
      isLevelInProfile(application, profile) ||
      (await confirm({
        title: t('application.levelConfirmation.title', {
          level: getLevelLabel(application.finalCareLevel ?? 0),
        }),
        text: t('application.levelConfirmation.text'),
        confirmLabel: t('application.levelConfirmation.confirm'),
        cancelLabel: t('application.levelConfirmation.cancel'),
      }));
    if (isConfirmed) await saveApplication(application.id, { updatesProfile: true });
  });
}
