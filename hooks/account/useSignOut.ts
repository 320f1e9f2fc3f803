import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppSelector } from '@/redux/hooks';
import { selectHasUnsentChanges } from '@/redux/selectors';

import { useAccount } from './useAccount';
import { useMe } from './useMe';

/** Signs out after a confirmation, which warns of unsent changes and of an address that may be mistyped. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { accountManager, scope } = useAccount();
  const hasUnsentChanges = useAppSelector(selectHasUnsentChanges);
  const user = useMe().data;

  return useAction(async () => {
    const warnings = [
      hasUnsentChanges && t('settings.signOutUnsentText'),
      user?.emailVerifiedAt === null && t('settings.signOutUnverifiedText', { email: user.email }),
    ].filter(Boolean);
    const hasWarning = warnings.length > 0;
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      text: hasWarning ? warnings.join('\n\n') : t('settings.signOutText'),
      confirmLabel: t(hasWarning ? 'settings.signOutAnyway' : 'settings.signOut'),
      isDestructive: hasWarning,
    });
    if (isConfirmed) await accountManager.signOut(scope);
  });
}
