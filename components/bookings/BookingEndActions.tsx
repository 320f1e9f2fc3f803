import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCancellation, useWithdrawal } from '@/hooks/bookings/useBookingActions';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import { useFormat } from '@/hooks/useFormat';
import { type Booking, isCancellable, isOpen, isWithdrawable } from '@/lib/bookings/booking';

export function BookingEndActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const hasCancelAction = isOpen(booking) && booking.withdrawnAt === null;
  const withdrawalDeadline = isWithdrawable(booking, new Date()) ? booking.withdrawableUntil : null;
  if (!hasCancelAction && !withdrawalDeadline) return null;

  return (
    <Section title={t('bookings.detail.changeOfPlan')} gap="md">
      <Card>
        {hasCancelAction && <CancelAction booking={booking} />}
        {hasCancelAction && withdrawalDeadline && <Divider />}
        {withdrawalDeadline && <WithdrawAction booking={booking} deadline={withdrawalDeadline} />}
      </Card>
    </Section>
  );
}

function CancelAction({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatInstant } = useBookingTexts();
  const { confirmAndRun, isPending } = useCancellation(booking);
  const isAllowed = isCancellable(booking, new Date());
  const deadline = booking.state === 'confirmed' ? booking.cancellableUntil : null;
  return (
    <Stack gap="sm">
      <Text color="onSurfaceVariant">
        {deadline !== null && isAllowed
          ? t('bookings.cancellation.until', { deadline: formatInstant(deadline) })
          : t(`bookings.cancellation.${isAllowed ? 'anyTime' : 'closed'}`)}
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

function WithdrawAction({ booking, deadline }: { booking: Booking; deadline: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { confirmAndRun, isPending } = useWithdrawal(booking);
  return (
    <Stack gap="sm">
      <Text color="onSurfaceVariant">{t('bookings.withdrawal.until', { date: formatDate(deadline) })}</Text>
      <Button
        label={t('bookings.withdrawal.action')}
        variant="tonal"
        isLoading={isPending}
        onPress={confirmAndRun}
      />
    </Stack>
  );
}
