import { useTranslation } from 'react-i18next';

import type { Badge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import type { TintName } from '@/constants/theme';
import { type Booking, type BookingStatus, getBookingStatus } from '@/lib/bookings/booking';

export const STATUS_BADGES: Record<BookingStatus, Badge> = {
  requested: { icon: 'send-clock-outline', tint: 'visit' },
  awaiting_payment: { icon: 'credit-card-outline', tint: 'task' },
  payment_pending: { icon: 'timer-sand', tint: 'task' },
  withdrawal_pending: { icon: 'undo-variant', tint: 'task' },
  confirmed: { icon: 'calendar-check-outline', tint: 'primary' },
  declined: { icon: 'close-circle-outline', tint: 'neutral' },
  cancelled: { icon: 'calendar-remove-outline', tint: 'neutral' },
  completed: { icon: 'check', tint: 'neutral' },
};

export function BookingStatusPill({ booking, tint }: { booking: Booking; tint?: TintName }) {
  const { t } = useTranslation();
  const status = getBookingStatus(booking);
  const badge = STATUS_BADGES[status];
  return <Pill label={t(`bookings.statuses.${status}`)} icon={badge.icon} tint={tint ?? badge.tint} />;
}
