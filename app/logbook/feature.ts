import type { AppFeature } from '@/app/navigation/types';
import { LogbookBackground } from '@/components/logbook/LogbookBackground';

import { LogbookScreen } from './LogbookScreen';
import { LogbookSearchScreen } from './LogbookSearchScreen';
import { TasksScreen } from './TasksScreen';
import { TrendsScreen } from './TrendsScreen';
import { UnsentChangesScreen } from './UnsentChangesScreen';

export type LogbookParamList = {
  LogbookSearch: { profileId: string };
  Tasks: { profileId: string };
  Trends: { profileId: string };
  UnsentChanges: undefined;
};

export const logbookFeature: AppFeature<keyof LogbookParamList> = {
  routes: {
    LogbookSearch: { component: LogbookSearchScreen },
    Tasks: { component: TasksScreen },
    Trends: { component: TrendsScreen },
    UnsentChanges: { component: UnsentChangesScreen },
  },
  tab: { name: 'Logbook', component: LogbookScreen },
  Background: LogbookBackground,
};
