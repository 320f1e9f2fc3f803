import { useTranslation } from 'react-i18next';

import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import type { Booking } from '@/lib/bookings/booking';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';

import { FactCard } from './FactCard';

type Details = Pick<
  Booking,
  'offerTitle' | 'quantity' | 'unit' | 'slots' | 'contactName' | 'contactPhone' | 'postcode' | 'note'
>;

/** Exactly the fields that the provider's page shows. */
export function SharedDetails({ details }: { details: Details }) {
  const { t } = useTranslation();
  const { formatInstant, getQuantityText } = useBookingTexts();
  const { offerTitle, slots } = details;
  const noValue = t('bookings.shared.noValue');
  return (
    <FactCard
      facts={[
        {
          label: t('bookings.shared.offer'),
          value: details.unit === 'once' ? offerTitle : `${offerTitle} · ${getQuantityText(details)}`,
        },
        {
          label: t('bookings.shared.slots', { count: slots.length }),
          value: slots.map(formatInstant).join('\n'),
        },
        { label: t('bookings.form.contact.name'), value: details.contactName },
        { label: t('bookings.form.contact.phone'), value: formatPhoneNumber(details.contactPhone) },
        { label: t('bookings.shared.postcode'), value: details.postcode ?? noValue },
        { label: t('bookings.form.contact.note'), value: details.note || noValue },
      ]}
    />
  );
}
