import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

import type { TabName, TabParamList } from '@/app/navigation/paramLists';

/** The parameters of the tab that renders the caller, and a function that changes them. */
export function useTabParams<Name extends TabName>(): [
  TabParamList[Name],
  (params: NonNullable<TabParamList[Name]>) => void,
] {
  const navigation = useNavigation();
  const params = useRoute().params as TabParamList[Name];
  return [params, (newParams) => navigation.dispatch(CommonActions.setParams(newParams))];
}
