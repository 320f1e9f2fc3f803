import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedBookings, OpenBookings } from '@/components/bookings/BookingGroups';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

const GROUPS = ['open', 'closed'] as const;

export function BookingsScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('open');
  return (
    <Screen title={t('bookings.list.title')} isRefreshable>
      <SegmentedControl
        segments={GROUPS.map((value) => ({ value, label: t(`bookings.list.${value}.label`) }))}
        value={group}
        onChange={setGroup}
      />
      {group === 'open' ? <OpenBookings /> : <ClosedBookings />}
    </Screen>
  );
}
