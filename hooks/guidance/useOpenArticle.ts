import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens an article on top of the current screen, even if that is another article. */
export function useOpenArticle(): (slug: string) => void {
  const navigation = useNavigation();
  return (slug) => navigation.dispatch(StackActions.push('Article', { slug }));
}
