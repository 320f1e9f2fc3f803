import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useIsFooterSticky } from '@/hooks/useIsFooterSticky';
import { useStepBack } from '@/hooks/useStepBack';
import { createThemedStyles } from '@/hooks/useTheme';

import { Footer, InlineFooter } from './Footer';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { OfflineBanner } from './OfflineBanner';
import { RoundButton } from './RoundButton';
import { contentColumn, ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ScreenFrameProps extends ScreenBodyProps {
  title: string;
  /** `close` shows a cross in place of the arrow, and `none` no button. */
  backButton?: 'back' | 'close' | 'none';
  /** Replaces going back, also for Android's back button, as in a flow with steps. */
  onBack?: () => void;
  /** Round buttons at the right of the title. */
  actions?: ReactNode;
  /** A text such as "Schritt 2 von 5", with `progress` as its bar. */
  stepLabel?: string;
  progress?: ReactNode;
  /** The main action, kept above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  contentKey?: string | number;
}

/** The frame of every screen in the stack. */
export function Screen({
  title,
  backButton = 'back',
  onBack,
  actions,
  stepLabel,
  progress,
  footer,
  contentKey,
  children,
  ...bodyProps
}: ScreenFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());
  const isFooterSticky = useIsFooterSticky() || bodyProps.isScrollable === false;
  const hasStickyFooter = Boolean(footer) && isFooterSticky;
  useStepBack(onBack);
  // The screen reader's focus stays on the footer's button while the content is replaced.
  useChangeAnnouncement(stepLabel, contentKey);

  return (
    <KeyboardAvoidingFrame hasFooter={hasStickyFooter} style={styles.screen}>
      <Stack style={[contentColumn, styles.header, { paddingTop: insets.top + spacing.md }]}>
        <Row gap="md">
          {backButton !== 'none' && (
            <RoundButton
              icon={backButton === 'back' ? 'arrow-left' : 'close'}
              label={t(`common.${backButton}`)}
              onPress={goBack}
            />
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              aria-level={1}
              variant="row"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            {stepLabel ? (
              <Text variant="secondary" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
                {stepLabel}
              </Text>
            ) : null}
          </View>
          {actions && <Row>{actions}</Row>}
        </Row>
        {progress}
        <OfflineBanner />
      </Stack>
      <ScreenBody
        key={contentKey}
        bottomPadding={spacing.xl + (hasStickyFooter ? 0 : insets.bottom)}
        {...bodyProps}
      >
        {children}
        {footer && !isFooterSticky && <InlineFooter>{footer}</InlineFooter>}
      </ScreenBody>
      {hasStickyFooter && <Footer>{footer}</Footer>}
    </KeyboardAvoidingFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
