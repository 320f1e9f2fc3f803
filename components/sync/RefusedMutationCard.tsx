import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useDiscardMutation } from '@/hooks/sync/useRefusedMutations';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useErrorText } from '@/hooks/useErrorText';
import type { QueuedMutation } from '@/lib/sync/mutations';
import { canResend, findChangeProfile } from '@/lib/sync/resending';

export function RefusedMutationCard({ mutation }: { mutation: QueuedMutation }) {
  const { t } = useTranslation();
  const { formatSummary } = useEntryTexts();
  const { formatInstant } = useEntryTimes();
  const { getFieldErrorText } = useErrorText();
  const profiles = useProfiles().data ?? [];
  const sharing = useAction(useAdapters().shareText);
  const discarding = useDiscardMutation(mutation.mutationId);
  const { change, errorCode, updatedAt } = mutation;
  const content = change.kind === 'save_entry' ? change.content : undefined;
  const time = formatInstant(content?.occurredAt ?? updatedAt);
  const facts = [findChangeProfile(change, profiles)?.displayName, time];

  function getReason(): string {
    if (errorCode !== 'role_required' && errorCode !== 'not_found') return getFieldErrorText(errorCode ?? '');
    return t(`logbook.unsent.reasons.${canResend(mutation, profiles) ? 'accessRestored' : errorCode}`);
  }

  return (
    <Card>
      <Text variant="secondaryStrong" color="onSurfaceVariant">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Text variant="reading" selectable={change.kind === 'save_entry'}>
        {change.kind === 'save_entry'
          ? formatSummary(change.content)
          : t(`logbook.unsent.kinds.${change.kind}`)}
      </Text>
      <Note text={getReason()} />
      <Columns>
        <Button variant="dangerText" label={t('logbook.unsent.discard')} onPress={discarding.run} />
        {content && (
          <Button
            variant="tonal"
            label={t('logbook.unsent.share')}
            onPress={() => sharing.run(`${time}: ${formatSummary(content)}`)}
          />
        )}
      </Columns>
    </Card>
  );
}
