import type { RootParamList } from '@/app/navigation/paramLists';

/** A screen with its parameters, as plain data. `useOpenTarget` opens it. */
export type NavigationTarget = {
  [Name in keyof RootParamList]: undefined extends RootParamList[Name]
    ? { screen: Name; params?: RootParamList[Name] }
    : { screen: Name; params: RootParamList[Name] };
}[keyof RootParamList];
