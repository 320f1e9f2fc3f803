import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabName } from '@/app/navigation/paramLists';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTabBarOffset } from '@/hooks/useTabBarInset';
import { createThemedStyles } from '@/hooks/useTheme';

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Guidance: { active: 'book-open-page-variant', inactive: 'book-open-page-variant-outline' },
  Entitlements: { active: 'hand-coin', inactive: 'hand-coin-outline' },
  Providers: { active: 'map-marker-radius', inactive: 'map-marker-radius-outline' },
  Logbook: { active: 'notebook', inactive: 'notebook-outline' },
};

/** The tabs from left to right. */
export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomOffset = useTabBarOffset();
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.position, { paddingBottom: bottomOffset }]}>
      <View style={styles.ground} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon
                  name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                  size={22}
                  color={isActive ? 'onPrimary' : 'onSurfaceVariant'}
                />
              </View>
              <Text
                variant="tab"
                color={isActive ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
                numberOfLines={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: size.tabBarMargin },
  // Hides the content that scrolls on under the bar.
  ground: {
    position: 'absolute',
    top: size.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.maxContentWidth,
    minHeight: size.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: 30,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.primary },
}));
