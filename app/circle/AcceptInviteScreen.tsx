import type { ScreenProps } from '@/app/navigation/types';
import { ReceivedInvite } from '@/components/circle/ReceivedInvite';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>) {
  const { token } = route.params;
  return <ReceivedInvite key={token} token={token} />;
}
