import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useEvidence } from '@/hooks/logbook/useEvidence';
import { useVisibleItems } from '@/hooks/useVisibleItems';

/** What the logbook says about the criteria of a question. Renders nothing without a tagged entry. */
export function EvidenceCard({
  profileId,
  criterionNumbers,
}: {
  profileId: string;
  criterionNumbers: string[];
}) {
  const { t } = useTranslation();
  const { formatSummary } = useEntryTexts();
  const { formatInstant } = useEntryTimes();
  const { visibleItems, showMore } = useVisibleItems(
    useEvidence(profileId).filter(({ criterionNumber }) => criterionNumbers.includes(criterionNumber ?? '')),
  );

  if (visibleItems.length === 0) return null;
  return (
    <Card>
      <Row>
        <Icon name="notebook-outline" size={20} tint="note" />
        <Text role="heading" variant="label" tint="note">
          {t('logbook.evidence.title')}
        </Text>
      </Row>
      {visibleItems.map((entry) => (
        <Stack key={entry.id} gap="xs">
          <Text>{formatSummary(entry)}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {formatInstant(entry.occurredAt)}
          </Text>
        </Stack>
      ))}
      {showMore && (
        <LinkButton label={t('logbook.showMore')} trailingIcon="chevron-down" onPress={showMore} />
      )}
    </Card>
  );
}
