import { setStringAsync } from 'expo-clipboard';

/** Answers whether the text reached the clipboard. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);
