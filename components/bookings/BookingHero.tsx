import { HeroCard } from '@/components/ui/HeroCard';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBookingTexts } from '@/hooks/bookings/useBookingTexts';
import type { Booking } from '@/lib/bookings/booking';

import { BookingStatusPill } from './BookingStatusPill';

export function BookingHero({ booking }: { booking: Booking }) {
  const { getSlotText, getExplanation } = useBookingTexts();
  return (
    <HeroCard>
      <Row>
        <BookingStatusPill booking={booking} tint="hero" />
      </Row>
      <Stack gap="xs">
        <Text role="heading" variant="headline" color="onHero">
          {booking.offerTitle}
        </Text>
        <Text variant="bodyStrong" color="onHero">
          {getSlotText(booking)}
        </Text>
      </Stack>
      <Text aria-live="polite" color="onHeroVariant">
        {getExplanation(booking)}
      </Text>
    </HeroCard>
  );
}
