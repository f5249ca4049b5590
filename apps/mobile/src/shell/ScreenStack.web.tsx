import { router, type Href } from 'expo-router';

// The browser keeps the history, so screens that were left need not stay mounted through a whole shift.
export { Slot as ScreenStack } from 'expo-router';

export const goTo = (href: Href) => router.navigate(href);

export const leadingTo = (href: Href) => ({ href });
