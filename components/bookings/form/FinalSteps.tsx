import { useTranslation } from 'react-i18next';

import { PriceHero } from '@/components/bookings/PriceHero';
import { SharedDetails } from '@/components/bookings/SharedDetails';
import { Heading } from '@/components/ui/Heading';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import type { BookingRequest } from '@/lib/bookings/bookingForm';
import type { Offer } from '@/lib/providers/types';

interface Props {
  request: BookingRequest;
  offer: Offer;
}

export function ReviewStep({ request, offer, postcode }: Props & { postcode: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading
        title={t('bookings.shared.visible.title')}
        description={t('bookings.form.review.description')}
      />
      <SharedDetails details={{ ...request, offerTitle: offer.title, unit: offer.unit, postcode }} />
      <Note icon="shield-lock-outline" text={t('bookings.shared.visible.text')} />
      {offer.billingMode === 'care_fund' && (
        <Note icon="currency-eur" text={t('bookings.costs.care_fund.text')} />
      )}
    </>
  );
}

export function PaymentStep({ request: { quantity }, offer }: Props) {
  const { t } = useTranslation();
  const { getQuantityText } = useBookingTexts();
  return (
    <>
      <Heading title={t('bookings.form.payment.title')} />
      <PriceHero
        label={t('bookings.form.payment.expectedTotal')}
        amountCents={(offer.priceCents ?? 0) * quantity}
        description={`${offer.title} · ${getQuantityText({ quantity, unit: offer.unit })}`}
      />
      <List>
        <ListRow
          icon="message-reply-text-outline"
          tint="visit"
          title={t('bookings.form.payment.answerTitle')}
          subtitle={t('bookings.form.payment.answerText')}
        />
        <ListRow
          icon="credit-card-outline"
          tint="task"
          title={t('bookings.form.payment.decisionTitle')}
          subtitle={t('bookings.form.payment.decisionText')}
        />
      </List>
    </>
  );
}
