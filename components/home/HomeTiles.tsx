import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing, type TintName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { NavigationTarget } from '@/lib/navigation/target';
import type { Profile } from '@/lib/profiles/profile';

interface Tile {
  name: 'estimate' | 'letter' | 'providers';
  icon: IconName;
  tint: TintName;
  target: NavigationTarget;
}

function listTiles({ id: profileId, careLevel }: Profile): Tile[] {
  return [
    {
      name: 'estimate',
      icon: 'gauge',
      tint: 'primary',
      target: { screen: 'Assessment', params: { profileId } },
    },
    {
      name: 'letter',
      icon: 'file-document-edit-outline',
      tint: 'visit',
      target:
        careLevel === 'none'
          ? { screen: 'Letter', params: { profileId, letterType: 'initial_application' } }
          : { screen: 'Main', params: { screen: 'Entitlements', params: { segment: 'letters' } } },
    },
    {
      name: 'providers',
      icon: 'hand-heart-outline',
      tint: 'health',
      target: { screen: 'Main', params: { screen: 'Providers' } },
    },
  ];
}

/** The ways into the core job. */
export function HomeTiles({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  return (
    <Columns>
      {listTiles(profile).map(({ name, icon, tint, target }) => (
        <Card
          key={name}
          onPress={() => openTarget(target)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <IconBadge icon={icon} tint={tint} />
          <Text variant="secondaryStrong" style={styles.label}>
            {t(`home.tiles.${name}`)}
          </Text>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingRight: 0, borderRadius: radius.answer },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
