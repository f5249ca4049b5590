import type { PrintOptions } from 'expo-print';

/** What the system's print dialog has been opened with. */
export const printDialogs: PrintOptions[] = [];

export const printAsync = async (options: PrintOptions) => void printDialogs.push(options);
