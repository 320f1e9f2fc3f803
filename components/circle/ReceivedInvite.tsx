import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { usePendingInviteToken, useReceivedInvite } from '@/hooks/circle/useReceivedInvite';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useToast } from '@/hooks/useToast';

import { InviteRefusalState } from './InviteRefusalState';
import { InviteSummary } from './InviteSummary';

/** Shows an invite to its recipient, who accepts it or first signs in. */
export function ReceivedInvite({ token }: { token: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const isSignedIn = useIsSignedIn();
  const { showToast } = useToast();
  const pendingToken = usePendingInviteToken();

  const { preview, accept, refusal, clearRefusal } = useReceivedInvite(token, (profile) => {
    void pendingToken.clearDraft();
    openTarget({ screen: 'Main', params: { screen: 'Home' } });
    showToast(t('circle.received.acceptedToast', { name: profile.displayName }));
  });

  function closeInvite() {
    void pendingToken.clearDraft();
    openTarget({ screen: 'Main' });
  }

  async function continueTo(screen: 'SignUp' | 'SignIn') {
    if (await pendingToken.saveDraft(token)) navigation.navigate(screen);
  }

  function renderFooter() {
    if (refusal === 'invite_email_unverified') {
      return <Button variant="text" label={t('circle.received.postpone')} onPress={closeInvite} />;
    }
    if (refusal) return <Button label={t('circle.received.dismiss')} onPress={closeInvite} />;
    if (!preview.data) return undefined;
    return isSignedIn ? (
      <>
        <Button label={t('circle.received.accept')} isLoading={accept.isPending} onPress={accept.run} />
        <Button variant="text" label={t('circle.received.postpone')} onPress={closeInvite} />
      </>
    ) : (
      <>
        <Button label={t('account.signUp.title')} onPress={() => continueTo('SignUp')} />
        <Button variant="text" label={t('circle.received.signIn')} onPress={() => continueTo('SignIn')} />
      </>
    );
  }

  return (
    <Screen title={t('circle.invite')} backButton="close" onBack={closeInvite} footer={renderFooter()}>
      {refusal ? (
        <InviteRefusalState
          refusal={refusal}
          maskedEmail={preview.data?.maskedEmail}
          onOpenVerification={clearRefusal}
        />
      ) : (
        <QueryBoundary query={preview}>{(invite) => <InviteSummary invite={invite} />}</QueryBoundary>
      )}
    </Screen>
  );
}
