import { router } from 'expo-router';

/** Pops the stack, or opens Home when the screen was opened from a link and has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every editor above the Manage tab. */
export function returnToPortal(): void {
  router.dismissTo('/manage');
}
