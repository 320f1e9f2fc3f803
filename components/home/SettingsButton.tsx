import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** The user's avatar, with a cog that shows where it leads. */
export function SettingsButton({ userName }: { userName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable aria-label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
      <Avatar name={userName} size={size.touchTarget} />
      <View style={styles.badge}>
        <Icon name="cog" size={16} color="onSurfaceVariant" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
