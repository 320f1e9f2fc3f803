import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCancellation, useWithdrawal } from '@/hooks/bookings/useBookingActions';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import { useFormat } from '@/hooks/useFormat';
import { type Booking, isCancellable, isOpen, isWithdrawable } from '@/lib/bookings/booking';

export function CancelAction({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatInstant } = useBookingTexts();
  const { confirmAndRun, isPending } = useCancellation(booking);
  if (!isOpen(booking)) return null;

  const isAllowed = isCancellable(booking, new Date());
  const deadline = booking.state === 'confirmed' ? booking.cancellableUntil : null;
  return (
    <Stack gap="sm">
      <Text variant="secondary" color="onSurfaceVariant">
        {deadline === null
          ? t('bookings.cancellation.anyTime')
          : t(`bookings.cancellation.${isAllowed ? 'until' : 'closed'}`, {
              deadline: formatInstant(deadline),
            })}
      </Text>
      <Button
        label={t('bookings.cancellation.action')}
        variant="dangerText"
        isDisabled={!isAllowed}
        isLoading={isPending}
        onPress={confirmAndRun}
      />
    </Stack>
  );
}

export function WithdrawAction({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { confirmAndRun, isPending } = useWithdrawal(booking);
  if (!isWithdrawable(booking, new Date()) || booking.withdrawableUntil === null) return null;

  return (
    <Stack gap="sm">
      <Text variant="secondary" color="onSurfaceVariant">
        {t('bookings.withdrawal.until', { date: formatDate(booking.withdrawableUntil) })}
      </Text>
      <Button
        label={t('bookings.withdrawal.action')}
        variant="tonal"
        isLoading={isPending}
        onPress={confirmAndRun}
      />
    </Stack>
  );
}
