import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { useFormat } from '@/hooks/useFormat';
import { getBerlinDate, getBerlinTime } from '@/lib/dates/berlin';
import type { ConsentKind, ConsentRecordPublic } from '@/services/api/generated/types.gen';

interface Props {
  kind: ConsentKind;
  /** The records of all kinds, newest first. */
  records: ConsentRecordPublic[];
  /** What the user was asked to agree to. */
  wording: string;
  explanation: string;
  children: ReactNode;
}

export function ConsentCard({ kind, records, wording, explanation, children }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const decisions = records.filter((record) => record.kind === kind);

  return (
    <Section title={t(`privacy.consents.kinds.${kind}`)} gap="sm">
      <Card>
        {decisions[0]?.isGranted ? (
          <Pill icon="check" label={t('privacy.consents.active')} />
        ) : (
          <Pill icon="minus" tint="neutral" label={t('privacy.consents.inactive')} />
        )}
        <Text variant="row">{wording}</Text>
        <Text color="onSurfaceVariant">{explanation}</Text>
        {children}
        <Divider />
        <View>
          {decisions.map(({ isGranted, recordedAt, textVersion }, index) => {
            const isFirstDecision = index === decisions.length - 1;
            const refusal = isFirstDecision ? 'declined' : 'withdrawn';
            return (
              <TimelineItem
                key={index}
                status={isGranted ? 'done' : 'plain'}
                icon="close"
                isLast={isFirstDecision}
              >
                <Text variant="bodyStrong">{t(`privacy.consents.${isGranted ? 'granted' : refusal}`)}</Text>
                <Text variant="secondary" color="onSurfaceVariant">
                  {t('privacy.consents.record', {
                    date: formatDate(getBerlinDate(recordedAt)),
                    time: getBerlinTime(recordedAt),
                    version: textVersion,
                  })}
                </Text>
              </TimelineItem>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
