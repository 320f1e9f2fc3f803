import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeHeader } from '@/components/account/WelcomeHeader';
import { WelcomeIllustration } from '@/components/illustrations/WelcomeIllustration';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { contentColumn } from '@/components/ui/ScreenBody';
import { Row, Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useIsAccountDeleted, useIsSessionExpired } from '@/hooks/account/useAuthState';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isSessionExpired = useIsSessionExpired();
  const isAccountDeleted = useIsAccountDeleted();
  const isLargeText = useIsLargeText();
  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[contentColumn, styles.content, { paddingBottom: insets.bottom }]}>
        <WelcomeHeader />
        {isSessionExpired && (
          <Notice
            icon="lock-clock"
            text={t('account.welcome.sessionExpired')}
            action={{ label: t('account.signIn.title'), onPress: openSignIn }}
          />
        )}
        {isAccountDeleted && (
          <Notice icon="check-circle-outline" tint="primary" text={t('privacy.deletion.done')} />
        )}
        {!isLargeText && <WelcomeIllustration />}
        <Stack style={styles.introduction}>
          <Heading title={t('account.welcome.title')} description={t('account.welcome.text')} />
          <Row isWrapping>
            <Pill icon="heart-outline" label={t('account.welcome.nonProfit')} />
            <Pill icon="check" label={t('account.welcome.free')} />
            <Pill icon="shield-check-outline" label={t('account.welcome.noAds')} />
          </Row>
        </Stack>
        <Stack gap="sm">
          <Button label={t('account.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            label={t('account.welcome.estimate')}
            variant="tonal"
            onPress={() => navigation.navigate('Assessment')}
          />
          <View>
            <Button label={t('account.signIn.title')} variant="text" onPress={openSignIn} />
            <LegalLinks />
          </View>
        </Stack>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
  introduction: { flexGrow: 1, paddingVertical: spacing.sm },
}));
