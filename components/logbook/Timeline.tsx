import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useRefresh } from '@/hooks/useRefresh';
import { listTimelineRows, TIMELINE_PAGE_SIZE, type TimelineFilter } from '@/lib/logbook/timeline';
import type { Profile } from '@/lib/profiles/profile';

import { TimelineEntry } from './TimelineEntry';

interface Props {
  profile: Profile;
  filter: TimelineFilter;
  header?: ReactElement;
  emptyState: ReactElement | null;
  bottomPadding: number;
  onOpen: (entryId: string) => void;
}

/** Entries by day, newest first. It reads further into the logbook as the user scrolls. */
export function Timeline({ profile, filter, header, emptyState, bottomPadding, onOpen }: Props) {
  const { isRefreshing, refresh } = useRefresh();
  const [limit, setLimit] = useState(TIMELINE_PAGE_SIZE);
  const rows = listTimelineRows(useLogbook(profile.id), filter, limit);

  return (
    <View style={styles.list}>
      <FlatList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <TimelineEntry {...item} profile={profile} onOpen={onOpen} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onEndReached={() => setLimit(rows.length + TIMELINE_PAGE_SIZE)}
        refreshing={isRefreshing}
        onRefresh={refresh}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomPadding }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list reaches the screen's edges, so that it does not clip a `ChipScroller` in its header.
  list: { flex: 1, marginHorizontal: -spacing.gutter },
});
