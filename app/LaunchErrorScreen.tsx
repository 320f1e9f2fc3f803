import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { contentColumn } from '@/components/ui/ScreenBody';
import { createThemedStyles } from '@/hooks/useTheme';

export function LaunchErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={contentColumn}>
        <EmptyState
          icon="cellphone-lock"
          title={t('common.launchFailed.title')}
          text={t('common.launchFailed.text')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
