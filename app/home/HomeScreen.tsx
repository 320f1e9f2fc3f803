import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TabProps } from '@/app/navigation/types';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { PendingBookingsSection } from '@/components/bookings/PendingBookingsSection';
import { RecommendedArticleSection } from '@/components/guidance/RecommendedArticleSection';
import { HomeHero } from '@/components/home/HomeHero';
import { HomeTiles } from '@/components/home/HomeTiles';
import { SettingsButton } from '@/components/home/SettingsButton';
import { LogbookSections } from '@/components/logbook/LogbookSections';
import { RoundButton } from '@/components/ui/RoundButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';

export function HomeScreen({ profile }: TabProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const userName = useMe().data?.displayName ?? '';
  const isNarrow = useIsNarrow();
  const isCompact = useIsLargeText() || isNarrow;

  return (
    <TabScreen
      title={isCompact ? t('home.shortGreeting') : t('home.greeting', { name: userName })}
      titleVariant="section"
      subtitle={formatDate(today, isCompact ? 'dayMonth' : 'weekdayDayMonth')}
      leading={<SettingsButton userName={userName} />}
      actions={
        <>
          <RoundButton
            icon="account-group-outline"
            label={t('circle.title')}
            onPress={() => navigation.navigate('Circle', { profileId: profile.id })}
          />
          <RoundButton
            icon="shield-lock-outline"
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </>
      }
    >
      <HomeHero profile={profile} />
      <HomeTiles profile={profile} />
      <VerificationNotice />
      <LogbookSections profile={profile} />
      <PendingBookingsSection profile={profile} />
      <RecommendedArticleSection profile={profile} />
    </TabScreen>
  );
}
