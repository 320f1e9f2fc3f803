import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppSelector } from '@/redux/hooks';
import { selectHasUnsentChanges } from '@/redux/selectors';

import { useAccount } from './useAccount';

/** Signs out after a confirmation, which warns when the phone holds something that the server lacks. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { accountManager, scope } = useAccount();
  const hasUnsentChanges = useAppSelector(selectHasUnsentChanges);

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      text: t(hasUnsentChanges ? 'settings.signOutUnsentText' : 'settings.signOutText'),
      confirmLabel: t(hasUnsentChanges ? 'settings.signOutUnsentConfirm' : 'settings.signOut'),
      isDestructive: hasUnsentChanges,
    });
    if (isConfirmed) await accountManager.signOut(scope);
  });
}
