import { StyleSheet, View } from 'react-native';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useCareLevelLabel } from '@/hooks/profiles/useProfileChoices';
import type { Profile } from '@/lib/profiles/profile';

export function HomeHero({ profile }: { profile: Profile }) {
  const getCareLevelLabel = useCareLevelLabel();
  return (
    <HeroCard>
      <Row isWrapping style={styles.header}>
        <ProfileSwitcher profile={profile} />
        <View>
          <Pill tint="hero" label={getCareLevelLabel(profile.careLevel)} />
        </View>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', marginTop: -spacing.md, marginBottom: -spacing.sm },
});
