import type { AppFeature } from '@/app/navigation/types';
import { useLanguageSync } from '@/hooks/account/useLanguage';
import { useLiveConnection } from '@/hooks/useLiveEvents';

import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

export type AccountParamList = {
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;
  VerifyEmail: undefined;
};

function AccountBackground() {
  useLanguageSync();
  useLiveConnection();
  return null;
}

export const accountFeature: AppFeature<keyof AccountParamList> = {
  routes: {
    SignUp: { component: SignUpScreen, access: 'signedOut' },
    SignIn: { component: SignInScreen, access: 'signedOut' },
    ResetPassword: { component: ResetPasswordScreen, access: 'public' },
    VerifyEmail: { component: VerifyEmailScreen },
  },
  Background: AccountBackground,
};
