import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FEATURES } from '@/app/features';
import { TAB_NAMES, TabBar } from '@/components/navigation/TabBar';

import type { TabParamList } from './paramLists';
import type { TabProps } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TABS = TAB_NAMES.flatMap((name) => FEATURES.flatMap(({ tab }) => (tab?.name === name ? [tab] : [])));

export function TabNavigator({ profile }: TabProps) {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, component: TabContent }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabContent key={profile.id} profile={profile} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
