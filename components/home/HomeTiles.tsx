import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Columns } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing, type TintName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { BENEFITS_TARGET } from '@/lib/application/targets';
import type { NavigationTarget } from '@/lib/navigation/target';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

interface Tile {
  name: 'estimate' | 'letter' | 'providers' | 'logbook' | 'benefits';
  icon: IconName;
  tint: TintName;
  target: NavigationTarget;
}

const PROVIDERS_TILE: Tile = {
  name: 'providers',
  icon: 'hand-heart-outline',
  tint: 'health',
  target: { screen: 'Main', params: { screen: 'Providers' } },
};

const MEMBER_TILES: Tile[] = [
  {
    name: 'logbook',
    icon: 'notebook-outline',
    tint: 'note',
    target: { screen: 'Main', params: { screen: 'Logbook' } },
  },
  {
    name: 'benefits',
    icon: 'hand-coin-outline',
    tint: 'primary',
    target: BENEFITS_TARGET,
  },
  PROVIDERS_TILE,
];

function listOwnerTiles({ id: profileId, careLevel }: Profile): Tile[] {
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
    PROVIDERS_TILE,
  ];
}

/** The ways into the core job, or for a member into what the owner shares. */
export function HomeTiles({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const tiles = getCapabilities(profile).canManage ? listOwnerTiles(profile) : MEMBER_TILES;
  return (
    <Columns>
      {tiles.map(({ name, icon, tint, target }) => (
        <Card
          key={name}
          onPress={() => openTarget(target)}
          style={[styles.tile, isNarrow && !isLargeText && styles.narrowTile, isLargeText && styles.wideTile]}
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
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.answer,
  },
  // The longest label needs the padding to stay on one line.
  narrowTile: { paddingLeft: spacing.sm, paddingRight: 0 },
  wideTile: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
