import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import type { Booking } from '@/lib/bookings/booking';
import { listTimelineSteps, type TimelineStep, type TimelineStepKind } from '@/lib/bookings/timeline';

const STEP_ICONS: Record<TimelineStepKind, IconName> = {
  requested: 'send-outline',
  accepted: 'message-reply-text-outline',
  paid: 'credit-card-outline',
  withdrawn: 'undo-variant',
  declined: 'close',
  cancelled: 'close',
  refunded: 'cash-refund',
  appointment: 'calendar-outline',
};
const ENDING_KINDS: readonly TimelineStepKind[] = ['withdrawn', 'declined', 'cancelled'];

function getItemStatus({ kind, reachedAt }: TimelineStep, isCurrent: boolean): 'current' | 'done' | 'plain' {
  if (isCurrent) return 'current';
  return reachedAt !== null && !ENDING_KINDS.includes(kind) ? 'done' : 'plain';
}

export function BookingTimeline({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatInstant } = useBookingTexts();
  const steps = listTimelineSteps(booking);
  const currentStep = steps.find(({ reachedAt }) => reachedAt === null);

  return (
    <View>
      {steps.map((step, index) => {
        const { kind, reachedAt } = step;
        const instant = reachedAt ?? (kind === 'appointment' ? booking.confirmedSlot : null);
        return (
          <TimelineItem
            key={kind}
            status={getItemStatus(step, step === currentStep)}
            icon={STEP_ICONS[kind]}
            isLast={index === steps.length - 1}
          >
            <Text variant="row" color={reachedAt || step === currentStep ? 'onSurface' : 'onSurfaceVariant'}>
              {t(`bookings.timeline.${kind}`, { context: reachedAt ? undefined : 'upcoming' })}
            </Text>
            {instant && (
              <Text variant="secondary" color="onSurfaceVariant">
                {formatInstant(instant)}
              </Text>
            )}
          </TimelineItem>
        );
      })}
    </View>
  );
}
