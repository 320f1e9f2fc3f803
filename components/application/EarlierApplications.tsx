import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useWording } from '@/hooks/application/useWording';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { CareApplication } from '@/lib/application/stage';

export function EarlierApplications({
  profileId,
  applications,
}: {
  profileId: string;
  applications: CareApplication[];
}) {
  const { t, formatDate, getLevelLabel } = useWording();
  const openTarget = useOpenTarget();
  return (
    <Section title={t('application.earlierApplications')}>
      <List>
        {applications.map(({ id, kind, sentOn, noticeOn, finalCareLevel }) => (
          <ListRow
            key={id}
            icon="history"
            tint="neutral"
            title={t(`application.kinds.${kind}`)}
            subtitle={[
              formatDate(sentOn ?? noticeOn ?? ''),
              finalCareLevel !== null && getLevelLabel(finalCareLevel),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() =>
              openTarget({ screen: 'CareApplication', params: { profileId, applicationId: id } })
            }
          />
        ))}
      </List>
    </Section>
  );
}
