import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, FieldFrame } from '@/components/sheets/FieldFrame';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import { usePaymentForm, usePaymentMethods } from '@/hooks/bookings/usePayment';
import { usePaymentConfiguration } from '@/hooks/bookings/usePaymentConfiguration';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useFormat } from '@/hooks/useFormat';
import { type Booking, getMainSlot, hasCancellationDeadlinePassed } from '@/lib/bookings/booking';

import { BookingConfirmation } from './BookingConfirmation';
import { PriceHero } from './PriceHero';

/** § 312j BGB: the service, the total and the terms stand above a button that names the duty to pay. */
export function PaymentForm({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatEuro } = useFormat();
  const { formatInstant, getQuantityText } = useBookingTexts();
  const { openUrl } = useExternalLinks();
  const methodsQuery = usePaymentMethods();
  const form = usePaymentForm(booking);
  const method = useController({ control: form.control, name: 'paymentMethodToken' });
  const listedCents = booking.unitPriceCents * booking.quantity;

  // The payment is pending during the call too; the form stays until the call has answered.
  if (booking.paymentStatus === 'pending' && !form.isSubmitting)
    return <BookingConfirmation booking={booking} />;
  return (
    <Screen
      title={t('bookings.payment.title')}
      isRefreshable
      footer={
        <>
          {/* On a small screen, the end of the method list is hidden behind this footer. */}
          <FieldError code={method.fieldState.error?.message} />
          <Text variant="bodyStrong" isCentered>
            {t('bookings.payment.totalLine', { amount: formatEuro(booking.amountCents) })}
          </Text>
          <Button
            label={t('bookings.payment.submit')}
            isLoading={form.isSubmitting}
            isDisabled={!methodsQuery.data}
            onPress={form.submit}
          />
        </>
      }
    >
      <PriceHero
        label={t('bookings.payment.total')}
        amountCents={booking.amountCents}
        description={`${booking.offerTitle} · ${getQuantityText(booking)}\n${formatInstant(getMainSlot(booking))}`}
      />
      {listedCents !== booking.amountCents && (
        <Notice text={t('bookings.payment.priceChanged', { amount: formatEuro(listedCents) })} />
      )}
      {booking.paymentStatus === 'failed' && !method.fieldState.error && (
        <Notice text={t('bookings.detail.chargeFailed')} />
      )}
      <QueryBoundary query={methodsQuery} skeleton={<Skeleton cardHeights={[56, 56]} rowCount={0} />}>
        {({ items, setupUrl }) => (
          <>
            <FieldFrame
              label={t('bookings.payment.method')}
              hint={items.length === 0 ? t('bookings.payment.noMethod') : undefined}
            >
              <ChoiceGroup
                label={t('bookings.payment.method')}
                choices={items.map(({ token, label }) => ({ value: token, label }))}
                value={method.field.value}
                onChange={method.field.onChange}
              />
            </FieldFrame>
            {setupUrl !== null && (
              <LinkButton
                icon="plus"
                label={t('bookings.payment.addMethod')}
                onPress={() => openUrl(setupUrl)}
              />
            )}
          </>
        )}
      </QueryBoundary>
      <PaymentTerms booking={booking} />
    </Screen>
  );
}

function PaymentTerms({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatInstant } = useBookingTexts();
  const withdrawalDays = usePaymentConfiguration().data?.withdrawalDays;
  const { cancellableUntil } = booking;
  return (
    <Section title={t('bookings.payment.terms')} gap="sm">
      <Note icon="store-outline" text={t('bookings.payment.partner', { provider: booking.providerName })} />
      <Note
        icon="calendar-remove-outline"
        text={
          cancellableUntil === null || hasCancellationDeadlinePassed(booking, new Date())
            ? t('bookings.payment.notCancellable')
            : t('bookings.cancellation.until', { deadline: formatInstant(cancellableUntil) })
        }
      />
      {withdrawalDays !== undefined && (
        <Note icon="undo-variant" text={t('bookings.payment.withdrawal', { dayCount: withdrawalDays })} />
      )}
    </Section>
  );
}
