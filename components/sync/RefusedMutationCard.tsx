import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useRefusedMutationActions } from '@/hooks/sync/useRefusedMutations';
import { useErrorText } from '@/hooks/useErrorText';
import type { QueuedMutation } from '@/lib/sync/mutations';

export function RefusedMutationCard({ mutation }: { mutation: QueuedMutation }) {
  const { t } = useTranslation();
  const { formatSummary } = useEntryTexts();
  const { formatInstant } = useEntryTimes();
  const { getFieldErrorText } = useErrorText();
  const { resending, discarding, sharing } = useRefusedMutationActions(mutation);
  const { change, errorCode, updatedAt } = mutation;
  const summary = change.kind === 'save_entry' ? formatSummary(change.content) : null;
  const reason =
    errorCode === 'role_required' || errorCode === 'not_found'
      ? t(`logbook.unsent.reasons.${errorCode}`)
      : getFieldErrorText(errorCode ?? '');

  return (
    <Card>
      <Text variant="secondaryStrong" color="onSurfaceVariant">
        {t(`logbook.unsent.kinds.${change.kind}`)} · {formatInstant(updatedAt)}
      </Text>
      {summary && (
        <Text variant="reading" selectable>
          {summary}
        </Text>
      )}
      <Note icon="alert-circle-outline" text={reason} />
      {summary && (
        <LinkButton
          icon="share-variant-outline"
          label={t('logbook.unsent.share')}
          onPress={() => sharing.run(summary)}
        />
      )}
      <Columns>
        <Button variant="dangerText" label={t('logbook.unsent.discard')} onPress={discarding.run} />
        <Button
          variant="tonal"
          label={t('logbook.unsent.resend')}
          isLoading={resending.isPending}
          onPress={resending.run}
        />
      </Columns>
    </Card>
  );
}
