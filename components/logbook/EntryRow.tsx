import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LogEntry } from '@/lib/logbook/types';
import type { Profile } from '@/lib/profiles/profile';

import { getEntryBadge } from './badges';
import { EntryLines } from './EntryLines';
import { TaskCheckbox } from './TaskCheckbox';

export interface EntryRowProps {
  profile: Profile;
  entry: LogEntry;
  onOpen: (entryId: string) => void;
}

/** An entry outside the timeline. Unlike `ListRow`, it shortens a long text. */
export function EntryRow({ profile, entry, onOpen }: EntryRowProps) {
  const { formatInstant } = useEntryTimes();
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <Touchable onPress={() => onOpen(entry.id)} style={styles.content}>
        {!isLargeText && <IconBadge {...getEntryBadge(entry)} />}
        <View style={styles.lines}>
          <EntryLines profileId={profile.id} entry={entry} time={formatInstant(entry.occurredAt)} />
        </View>
      </Touchable>
      {entry.type === 'task' && <TaskCheckbox profile={profile} task={entry} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, justifyContent: 'center', gap: 2 },
});
