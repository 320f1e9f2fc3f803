import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useNextStep } from '@/hooks/home/useNextStep';
import { useCareLevelLabel } from '@/hooks/profiles/useProfileChoices';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { createThemedStyles } from '@/hooks/useTheme';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

export function HomeHero({ profile }: { profile: Profile }) {
  const styles = useStyles();
  const getCareLevelLabel = useCareLevelLabel();
  return (
    <HeroCard>
      <Row isWrapping style={styles.header}>
        <ProfileSwitcher profile={profile} />
        <View>
          <Pill tint="hero" label={getCareLevelLabel(profile.careLevel)} />
        </View>
      </Row>
      <NextStepView profile={profile} />
    </HeroCard>
  );
}

function NextStepView({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const nextStep = useNextStep(profile);

  if (!nextStep) return <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton} />;
  return (
    <>
      <View>
        <Text variant="secondary" color="onHeroVariant">
          {t(getCapabilities(profile).canManage ? 'home.nextStep' : 'home.memberNextStep')}
        </Text>
        <Text role="heading" variant="headline" color="onHero">
          {nextStep.title}
        </Text>
      </View>
      <Button
        label={nextStep.actionLabel}
        variant="onHero"
        trailingIcon="arrow-right"
        onPress={() => openTarget(nextStep.target)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { height: 139, borderRadius: radius.control, backgroundColor: colors.heroDecoration },
  header: { justifyContent: 'space-between', marginTop: -spacing.md, marginBottom: -spacing.sm },
}));
