import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/constants/theme';
import type { LetterTypePublic } from '@/services/api/generated/types.gen';

export const LETTER_ICONS: Record<LetterTypePublic['icon'], IconName> = {
  aid: 'alarm-light-outline',
  apply: 'file-document-edit-outline',
  assignment: 'file-swap-outline',
  authority: 'account-key-outline',
  bed: 'bed-outline',
  consumables: 'package-variant-closed',
  copy: 'content-copy',
  home: 'home-edit-outline',
  money: 'hand-coin-outline',
  objection: 'scale-balance',
  office: 'office-building-outline',
  reasons: 'text-box-check-outline',
  receipt: 'receipt-text-outline',
  reminder: 'timer-sand',
  report: 'file-search-outline',
  send: 'email-fast-outline',
  sign: 'draw',
  statement: 'clipboard-list-outline',
  substitute: 'beach',
  switch: 'swap-horizontal',
  upgrade: 'trending-up',
  work: 'briefcase-clock-outline',
};

export const GROUP_TINTS: Record<LetterTypePublic['group'], TintName> = {
  application: 'visit',
  objection: 'task',
  money: 'primary',
  aids: 'note',
  work: 'mood',
  authority: 'health',
};
