import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useProfileActions } from '@/hooks/profiles/useProfileActions';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import type { Profile } from '@/lib/profiles/profile';

/** Archives, restores and deletes a profile. */
export function ProfileManagement({ profile, onDone }: { profile: Profile; onDone: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { updateProfile, deleteProfile } = useProfileActions();
  const name = profile.displayName;

  function reportSuccess(text: string) {
    showToast(text);
    onDone();
  }

  const archive = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('profiles.edit.archiveTitle', { name }),
      text: t('profiles.edit.archiveText'),
      confirmLabel: t('profiles.edit.archive'),
    });
    if (!isConfirmed) return;
    await updateProfile(profile.id, { archived: true });
    reportSuccess(t('profiles.edit.archivedToast'));
  });

  const restore = useAction(async () => {
    await updateProfile(profile.id, { archived: false });
    reportSuccess(t('profiles.edit.restoredToast'));
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('profiles.edit.deleteTitle', { name }),
      text: t('profiles.edit.deleteText'),
      confirmLabel: t('profiles.edit.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProfile(profile.id);
    reportSuccess(t('profiles.edit.deletedToast'));
  });

  return (
    <Section title={t('profiles.edit.manage')}>
      <List>
        {profile.archived ? (
          <ListRow
            icon="archive-arrow-up-outline"
            title={t('profiles.edit.restore')}
            subtitle={t('profiles.edit.restoreDescription')}
            onPress={restore.run}
          />
        ) : (
          <ListRow
            icon="archive-outline"
            tint="neutral"
            title={t('profiles.edit.archive')}
            subtitle={t('profiles.edit.archiveDescription')}
            onPress={archive.run}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          tint="error"
          title={t('profiles.edit.delete')}
          subtitle={t('profiles.edit.deleteDescription')}
          onPress={remove.run}
        />
      </List>
    </Section>
  );
}
