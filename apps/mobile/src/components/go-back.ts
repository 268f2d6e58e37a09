import { router } from 'expo-router';

/** Goes back, or to Today when the screen was opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
