import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, spacing, type TextVariant } from '@/constants/theme';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { createThemedStyles } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';

import { Button, type ButtonProps } from './Button';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { OfflineBanner } from './OfflineBanner';
import { contentColumn, ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props extends ScreenBodyProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  /** Round buttons at the right of the title. */
  actions?: ReactNode;
  /** A button that floats above the tab bar. */
  floatingAction?: ButtonProps;
}

/** The frame of a tab's screen. A list that scrolls by itself pads its end with `useTabBarInset`. */
export function TabScreen({
  title,
  titleVariant = 'title',
  subtitle,
  leading,
  actions,
  floatingAction,
  isRefreshable = true,
  ...bodyProps
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const controlsHeight = tabBarInset + (floatingAction ? size.button : 0);
  useToastInset(controlsHeight);

  return (
    <KeyboardAvoidingFrame style={styles.screen}>
      <Stack gap="sm" style={[contentColumn, styles.header, { paddingTop: insets.top + spacing.md }]}>
        <Row gap="md">
          {leading}
          <View style={styles.titles}>
            <Text role="heading" aria-level={1} variant={titleVariant} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions && <Row>{actions}</Row>}
        </Row>
        <OfflineBanner />
      </Stack>
      <ScreenBody bottomPadding={controlsHeight + spacing.md} isRefreshable={isRefreshable} {...bodyProps} />
      {floatingAction && (
        <Button {...floatingAction} style={[styles.floatingAction, { bottom: tabBarInset }]} />
      )}
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.sm },
  titles: { flex: 1 },
  floatingAction: {
    position: 'absolute',
    right: spacing.gutter,
    maxWidth: '88%',
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.round,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
