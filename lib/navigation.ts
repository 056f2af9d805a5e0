import { router, type Href } from 'expo-router';

// The app's only door to the navigation libraries.
export { DefaultTheme, ThemeProvider, useIsFocused, usePreventRemove } from '@react-navigation/native';
export {
  Redirect,
  router,
  Stack,
  Tabs,
  useFocusEffect,
  useLocalSearchParams,
  useNavigation,
  usePathname,
  useUnstableGlobalHref,
  type ErrorBoundaryProps,
  type Href,
} from 'expo-router';

/** After a reload or a link there is no screen underneath, so `fallback` takes this one's place. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
