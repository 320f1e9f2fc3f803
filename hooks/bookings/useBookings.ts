import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { usePagedList } from '@/hooks/usePagedList';
import { type Booking, sortOpenBookings } from '@/lib/bookings/booking';
import { isRefusal } from '@/services/api/errors';
import { getBooking, listBookings } from '@/services/api/generated/sdk.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';

const BOOKINGS_KEY = 'bookings';
/** The server's limit per user, so that one page holds all of them. */
const MAX_OPEN_COUNT = 100;

/** The open bookings of all the user's profiles, with those that need an action first. */
export function useOpenBookings() {
  return useQuery({
    queryKey: [BOOKINGS_KEY, 'open'],
    queryFn: async ({ signal }) =>
      (await listBookings({ query: { group: 'open', limit: MAX_OPEN_COUNT }, signal })).data.items,
    select: sortOpenBookings,
  });
}

export function useClosedBookings() {
  const query = useInfiniteQuery({
    queryKey: [BOOKINGS_KEY, 'closed'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listBookings({ query: { group: 'closed', cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  return usePagedList(query);
}

/** The newest known version of a booking. The stored lists provide it at once, also offline. */
export function useBooking(bookingId: string): QueryState<Booking> {
  const { data, error, refetch } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [BOOKINGS_KEY, bookingId],
    queryFn: async ({ signal }) => (await getBooking({ path: { booking_id: bookingId }, signal })).data,
  });
  const [newest] = [data, ...(useOpenBookings().data ?? []), ...(useClosedBookings().data ?? [])]
    .filter((booking): booking is Booking => booking?.id === bookingId)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  return { data: isRefusal(error) ? undefined : newest, error, refetch };
}

/** Returns a function that awaits a write and caches its result. */
export function useBookingWrite(): (call: Promise<{ data: Booking }>) => Promise<Booking> {
  const queryClient = useQueryClient();
  return async (call) => {
    try {
      const { data } = await call;
      queryClient.setQueryData([BOOKINGS_KEY, data.id], data);
      return data;
    } finally {
      // A refusal means that the cached state is out of date, and a timeout that it may be.
      void queryClient.invalidateQueries({ queryKey: [BOOKINGS_KEY] });
    }
  };
}

/** Refetches bookings that changed elsewhere, or that were deleted with their profile. */
export function useBookingUpdates(): void {
  const queryClient = useQueryClient();
  const refetchBookings = (): void =>
    void queryClient.invalidateQueries({ queryKey: [BOOKINGS_KEY], refetchType: 'all' });
  useLiveEvents('booking', refetchBookings);
  useLiveEvents('profile', (profileId) => profileId !== null && refetchBookings());
}
