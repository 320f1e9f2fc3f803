import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/account/useMe';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useToast } from '@/hooks/useToast';
import { type Booking, isCancellable } from '@/lib/bookings/booking';
import { cancelBooking, withdrawBooking } from '@/services/api/generated/sdk.gen';

import { useBookingWrite } from './useBookings';

interface ConfirmedAction {
  confirmAndRun: () => Promise<void>;
  isPending: boolean;
}

export function useCancellation(booking: Booking): ConfirmedAction {
  const { t } = useTranslation();
  const amount = useFormat().formatEuro(booking.amountCents);
  const confirm = useConfirm();
  const { showToast } = useToast();
  const writeBooking = useBookingWrite();
  const { run, isPending } = useAction(async () => {
    await writeBooking(cancelBooking({ path: { booking_id: booking.id } }));
    showToast(t('bookings.cancellation.done'));
  });

  async function confirmAndRun() {
    const { paymentStatus } = booking;
    const consequence = paymentStatus === 'paid' || paymentStatus === 'pending' ? paymentStatus : 'unpaid';
    const isConfirmed = await confirm({
      title: t('bookings.cancellation.question'),
      text: t(`bookings.cancellation.consequences.${consequence}`, { amount }),
      confirmLabel: t('bookings.cancellation.confirm'),
      cancelLabel: t('bookings.cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await run();
  }

  return { confirmAndRun, isPending };
}

/** § 356a BGB: the second step shows the declaration, and its button reads "Widerruf bestätigen". */
export function useWithdrawal(booking: Booking): ConfirmedAction {
  const { t } = useTranslation();
  const amount = useFormat().formatEuro(booking.amountCents);
  const email = useMe().data?.email;
  const confirm = useConfirm();
  const { showToast } = useToast();
  const writeBooking = useBookingWrite();
  const { run, isPending } = useAction(async () => {
    await writeBooking(withdrawBooking({ path: { booking_id: booking.id } }));
    showToast(t('bookings.withdrawal.done'));
  });

  async function confirmAndRun() {
    const paragraphs = [
      t('bookings.withdrawal.declaration', { name: booking.contactName, number: booking.number, amount }),
      t(`bookings.withdrawal.${isCancellable(booking, new Date()) ? 'refundedAtOnce' : 'settledLater'}`),
      t('bookings.withdrawal.receipt', { email }),
    ];
    const isConfirmed = await confirm({
      title: t('bookings.withdrawal.action'),
      text: paragraphs.join('\n\n'),
      confirmLabel: t('bookings.withdrawal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await run();
  }

  return { confirmAndRun, isPending };
}
