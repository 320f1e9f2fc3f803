import { useAccessLossToast } from '@/hooks/circle/useAccessLossToast';
import { useOfflineMembers } from '@/hooks/circle/useMembers';

export function CircleBackground() {
  useOfflineMembers();
  useAccessLossToast();
  return null;
}
