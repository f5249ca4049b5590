import { router, type Href } from 'expo-router';

/** Leaves for the screen before, or for `fallback` when this one was opened from a link. */
export const goBack = (fallback: Href) => (router.canGoBack() ? router.back() : router.replace(fallback));
