import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Member } from '@/lib/circle/circle';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';

import { MemberAvatar } from './MemberAvatar';

// As many as fit into one row on a narrow phone.
const MAX_AVATAR_COUNT = 5;

export function CircleHero({ profile, members }: { profile: Profile; members: Member[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAlone = members.length === 1;

  return (
    <HeroCard>
      <View style={styles.avatars}>
        {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
          <View key={userId} style={styles.avatar}>
            <MemberAvatar name={displayName} index={index} />
          </View>
        ))}
        {members.length > MAX_AVATAR_COUNT && (
          <Text aria-hidden variant="row" color="onHero" style={styles.remainder}>
            +{members.length - MAX_AVATAR_COUNT}
          </Text>
        )}
      </View>
      <View>
        <Text role="heading" variant="headline" color="onHero">
          {isAlone ? t('circle.hero.aloneTitle') : t('circle.hero.title', getPersonOptions(profile))}
        </Text>
        <Text color="onHeroVariant">
          {isAlone ? t('circle.hero.aloneText') : t('circle.hero.text', { memberCount: members.length })}
        </Text>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatars: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  remainder: { marginLeft: spacing.md },
  avatar: { marginRight: -spacing.sm, borderWidth: 2, borderRadius: radius.round, borderColor: colors.hero },
}));
