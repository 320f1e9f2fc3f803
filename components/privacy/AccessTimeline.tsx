import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Badge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { useUserId } from '@/hooks/account/useAuthState';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getBerlinDate, getBerlinTime } from '@/lib/dates/berlin';
import type { AccessEventPublic, AccessKind } from '@/services/api/generated/types.gen';

const BADGES: Record<AccessKind, Badge> = {
  profile_opened: { icon: 'eye-outline', tint: 'visit' },
  booking_opened: { icon: 'domain', tint: 'task' },
  data_exported: { icon: 'tray-arrow-down', tint: 'mood' },
  member_joined: { icon: 'account-plus-outline', tint: 'primary' },
  role_changed: { icon: 'account-edit-outline', tint: 'primary' },
  member_removed: { icon: 'account-remove-outline', tint: 'neutral' },
  member_left: { icon: 'account-arrow-right-outline', tint: 'neutral' },
  provider_removed: { icon: 'eye-off-outline', tint: 'neutral' },
};

/** Of these, the server keeps the day and not the time. */
const VISIT_KINDS: AccessKind[] = ['profile_opened', 'booking_opened'];

/** `events`, which are newest first, under a heading for each day. */
export function AccessTimeline({ events }: { events: AccessEventPublic[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const eventsByDate = new Map<string, AccessEventPublic[]>();
  for (const event of events) {
    const date = getBerlinDate(event.occurredAt);
    eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
  }

  function getDayTitle(date: string): string {
    const recentTitles = [t('common.today'), t('common.yesterday')];
    return recentTitles[countDaysBetween(date, today)] ?? formatDate(date, 'weekdayDayMonth');
  }

  return [...eventsByDate].map(([date, dayEvents]) => (
    <Section key={date} title={getDayTitle(date)} gap="sm">
      <View>
        {dayEvents.map((event, index) => (
          <EventItem key={event.id} event={event} isLast={index === dayEvents.length - 1} />
        ))}
      </View>
    </Section>
  ));
}

function EventItem({ event, isLast }: { event: AccessEventPublic; isLast: boolean }) {
  const { t } = useTranslation();
  const isOwnEvent = event.memberId === useUserId();
  return (
    <TimelineItem {...BADGES[event.kind]} isLast={isLast}>
      <Text variant="row">
        {isOwnEvent ? t('common.you') : (event.name ?? t('privacy.history.formerMember'))}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {!VISIT_KINDS.includes(event.kind) && `${getBerlinTime(event.occurredAt)} · `}
        {t(`privacy.history.kinds.${event.kind}`)}
        {event.role && `\n${t(`circle.roles.${event.role}`)}`}
      </Text>
    </TimelineItem>
  );
}
