import type { AppFeature } from '@/app/navigation/types';
import { CircleBackground } from '@/components/circle/CircleBackground';

import { AcceptInviteScreen } from './AcceptInviteScreen';
import { CircleScreen } from './CircleScreen';

export type CircleParamList = {
  Circle: { profileId: string };
  AcceptInvite: { token: string };
};

export const circleFeature: AppFeature<keyof CircleParamList> = {
  routes: {
    Circle: { component: CircleScreen },
    AcceptInvite: { component: AcceptInviteScreen, access: 'public', path: 'invite/:token' },
  },
  Background: CircleBackground,
};
